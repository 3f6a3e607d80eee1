import type {Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '../styles/theme';
import {createThemedStyles, useTheme} from '../styles/themeContext';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
