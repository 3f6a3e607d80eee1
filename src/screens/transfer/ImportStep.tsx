import type {ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

interface ImportStepProps {
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportStep({footer, children}: ImportStepProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.step, {paddingBottom: bottom}]}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export function StepHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={useStyles().heading}>
      <AppText role="heading" variant="sheetTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  step: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  heading: {gap: spacing.xs},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
