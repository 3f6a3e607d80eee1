import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {PressableSurface} from '../PressableSurface';

interface FileRowProps {
  name: string;
  detail: string;
  hasFailed?: boolean;
  /** A button at the end of the row. */
  action?: ReactNode;
  onPress(): void;
}

export function FileRow({
  name,
  detail,
  hasFailed,
  action,
  onPress,
}: FileRowProps) {
  const styles = useStyles();
  const icon = /\.pdf$/i.test(name) ? 'picture-as-pdf' : 'description';
  return (
    <View style={[styles.row, hasFailed && styles.failed]}>
      <PressableSurface
        aria-label={`Open ${name}, ${detail}`}
        onPress={onPress}
        style={styles.file}>
        <Icon
          name={hasFailed ? 'error' : icon}
          color={hasFailed ? 'errorText' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="middle">
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </PressableSurface>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  failed: {boxShadow: `0 0 0 2px ${colors.error}`},
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: {flex: 1},
}));
