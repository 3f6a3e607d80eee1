import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {StyleSheet} from 'react-native';
import {shadows, spacing} from '../styles/theme';
import {Banner} from './Banner';

const TAB_BAR_CLEARANCE = 76;

const TOAST_VIEWS: ToastConfig = {
  success: ({text1 = '', isVisible}) =>
    isVisible && (
      <Banner
        message={text1}
        icon="check-circle"
        tone="accent"
        style={styles.toast}
      />
    ),
  error: ({text1 = '', isVisible, props: {retry}, hide}) =>
    isVisible && (
      <Banner
        message={text1}
        icon="error-outline"
        tone="error"
        action={
          retry && {
            label: 'Retry',
            onPress() {
              hide();
              retry();
            },
          }
        }
        style={styles.toast}
      />
    ),
};

export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  return (
    <Toast
      config={TOAST_VIEWS}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(
        bottom + TAB_BAR_CLEARANCE,
        keyboardHeight + spacing.md,
      )}
    />
  );
}

const styles = StyleSheet.create({
  toast: {width: '92%', minHeight: 48, ...shadows.floating},
});
