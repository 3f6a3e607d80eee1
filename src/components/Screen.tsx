import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, View, type RefreshControlProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling, such as a list. */
export function Screen({header, children}: ScreenProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top}]}>
      {header}
      {children}
    </View>
  );
}

/** Returns the padding of scrolled content: the gutter, and room for the home bar. */
export function useContentPadding() {
  const {bottom} = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: bottom + spacing.xl,
  };
}

interface ScrollScreenProps extends ScreenProps {
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Blocks input while a form is being sent, since later typing would be lost. */
  isLocked?: boolean;
}

/** A screen whose children stack in a column that scrolls clear of the keyboard. */
export function ScrollScreen({
  header,
  refreshControl,
  isLocked = false,
  children,
}: ScrollScreenProps) {
  const styles = useStyles();
  const padding = useContentPadding();
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={isLocked && styles.locked}
        contentContainerStyle={[styles.content, padding]}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  locked: {pointerEvents: 'none'},
  content: {flexGrow: 1, gap: spacing.lg},
}));
