import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SkeletonRows} from '../../components/Skeleton';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecentImports} from '../../hooks/useImports';
import {useIsOnline} from '../../hooks/useRuntime';
import {spacing} from '../../styles/theme';
import type {ImportSummary} from '../../types/import';
import {describeStatus} from './importTexts';
import {useConfirmUndo} from './useConfirmUndo';

export function RecentImports() {
  const {data: imports, error, refetch} = useRecentImports();
  const isOnline = useIsOnline();
  if (imports === undefined && !error) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <>
      {isOnline && <ErrorBanner error={error} onRetry={() => refetch()} />}
      {imports !== undefined && imports.length > 0 && (
        <RowGroup title="Recent imports">
          {imports.map(summary => (
            <ImportRow key={summary.id} summary={summary} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function ImportRow({summary}: {summary: ImportSummary}) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const {confirmUndo, isUndoing} = useConfirmUndo(summary);
  const canUndo = summary.status === 'committed' && summary.undoneAt === null;
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          title={summary.fileName}
          subtitle={`${describeStatus(summary, formatters)} · ${formatters.formatTimeAgo(summary.createdAt)}`}
          hasChevron={!canUndo}
          onPress={() => navigation.navigate('Import', {importId: summary.id})}
        />
      </View>
      {canUndo && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${summary.fileName}`}
          variant="outline"
          shape="pill"
          isBusy={isUndoing}
          onPress={confirmUndo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  link: {flex: 1},
});
