import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SkeletonBlock} from '../../components/Skeleton';
import {spacing} from '../../styles/theme';

/** The placeholder of posts that are loading. */
export function PostSkeleton({cardCount}: {cardCount: number}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <SkeletonBlock width={40} height={40} isRound />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" />
              <SkeletonBlock width="25%" height={12} />
            </View>
          </View>
          <SkeletonBlock height={220} />
          <SkeletonBlock width="80%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
