import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import type {ProfileRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';

const Stack = createNativeStackNavigator<ProfileRoutes>();

export function ProfileNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
    </Stack.Navigator>
  );
}
