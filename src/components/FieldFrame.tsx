import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, sizes, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';
import {AppText} from './AppText';

interface FieldFrameProps {
  /** Omit it when the surrounding row already shows the label. */
  label?: string;
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and message around an input. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="labelStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        {children}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="label" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({message}: {message: string}) {
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="errorText">
      {message}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.errorText,
    boxShadow: `0 0 0 1px ${colors.errorText}`,
  },
}));
