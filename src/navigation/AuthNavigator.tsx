import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {RegisterScreen} from '../screens/auth/RegisterScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import type {AuthRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
    </Stack.Navigator>
  );
}
