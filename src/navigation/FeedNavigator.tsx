import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FeedScreen} from '../screens/feed/FeedScreen';
import type {FeedRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';

const Stack = createNativeStackNavigator<FeedRoutes>();

export function FeedNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Feed" component={FeedScreen} />
    </Stack.Navigator>
  );
}
