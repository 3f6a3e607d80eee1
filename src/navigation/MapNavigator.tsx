import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {MapScreen} from '../screens/map/MapScreen';
import type {MapRoutes} from '../types/navigation';
import {STACK_OPTIONS} from './screenOptions';

const Stack = createNativeStackNavigator<MapRoutes>();

export function MapNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Map" component={MapScreen} />
    </Stack.Navigator>
  );
}
