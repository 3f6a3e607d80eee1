import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {sizes, spacing, typography} from '../styles/theme';
import {createThemedStyles, useTheme} from '../styles/themeContext';
import {FieldFrame} from './FieldFrame';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top'},
}));
