import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/** Screens draw their own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};

/** Forms slide up as cards: a native modal would cover toasts, menus and dialogs. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
