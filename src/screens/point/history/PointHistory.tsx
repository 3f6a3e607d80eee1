import {StyleSheet, View} from 'react-native';
import {SkeletonRows} from '../../../components/Skeleton';
import {usePointHistory} from '../../../hooks/usePointHistory';
import {spacing} from '../../../styles/theme';
import type {CachedPoint} from '../../../types/point';
import {findCurrentLabel} from '../../../utils/pointHistory';
import {PagedTabFooter} from '../sheet/PagedTabFooter';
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
      <PagedTabFooter query={history} nextPageLabel="Show earlier changes" />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg},
});
