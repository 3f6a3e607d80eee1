import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {GalleryScreen} from '../screens/media/GalleryScreen';
import {PointEditorScreen} from '../screens/point/PointEditorScreen';
import type {AppRoutes} from '../types/navigation';
import {FORM_OPTIONS, STACK_OPTIONS} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="PointEditor"
        component={PointEditorScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
    </Stack.Navigator>
  );
}
