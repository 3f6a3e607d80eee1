import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {AppRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
