import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {TracksScreen} from '../screens/tracks/TracksScreen';
import type {TracksRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';

const Stack = createNativeStackNavigator<TracksRoutes>();

export function TracksNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tracks" component={TracksScreen} />
    </Stack.Navigator>
  );
}
