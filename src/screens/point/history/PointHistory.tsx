import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SkeletonRows} from '../../../components/Skeleton';
import {usePointHistory} from '../../../hooks/usePointHistory';
import {spacing} from '../../../styles/theme';
import type {CachedPoint} from '../../../types/point';
import {findCurrentLabel} from '../../../utils/pointHistory';
import {ChangeRow} from './ChangeRow';

export function PointHistory({point}: {point: CachedPoint}) {
  const history = usePointHistory(point);
  return (
    <View style={styles.list}>
      {history.isPending && <SkeletonRows rowCount={3} />}
      {history.data?.map(change => (
        <ChangeRow
          key={change.id}
          point={point}
          change={change}
          currentLabel={findCurrentLabel(change, history.data)}
        />
      ))}
      <View style={styles.footer}>
        <ErrorBanner error={history.error} onRetry={history.refetch} />
        {history.hasNextPage && (
          <Button
            label="Show earlier changes"
            variant="outline"
            isBusy={history.isFetchingNextPage}
            onPress={history.fetchNextPage}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg},
  footer: {gap: spacing.md, paddingTop: spacing.lg},
});
