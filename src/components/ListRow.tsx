import type {ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableSurface} from './PressableSurface';

const MIN_TEXT_WIDTH = 120;

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = onPress !== undefined,
  ...pressableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} color={isDestructive ? 'errorText' : 'primary'} />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText
            numberOfLines={3}
            color={isDestructive ? 'errorText' : 'text'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="label" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  return onPress ? (
    <PressableSurface
      {...pressableProps}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </PressableSurface>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  // A wide `trailing` wraps below the texts instead of squeezing them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH},
});
