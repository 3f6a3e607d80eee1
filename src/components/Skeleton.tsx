import {View, type DimensionValue} from 'react-native';
import {radius, spacing} from '../styles/theme';
import {createThemedStyles} from '../styles/themeContext';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 16,
  isRound = false,
}: SkeletonBlockProps) {
  const styles = useStyles();
  const borderRadius = isRound ? radius.pill : radius.badge;
  return <View style={[styles.block, {width, height, borderRadius}]} />;
}

/** The placeholder of a list that is loading. */
export function SkeletonRows({rowCount = 5}: {rowCount?: number}) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} isRound />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '65%' : '50%'} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {backgroundColor: colors.surfaceMuted},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm},
}));
