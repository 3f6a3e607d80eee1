import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useStartImport} from '../../hooks/useImportUpload';
import {useIsOnline} from '../../hooks/useRuntime';
import {spacing} from '../../styles/theme';
import {ExportRows} from './ExportRows';
import {FORMAT_NAMES} from './importTexts';
import {RecentImports} from './RecentImports';

export function ImportExportScreen() {
  const startImport = useStartImport();
  const isOnline = useIsOnline();
  return (
    <ScrollScreen header={<DetailHeader title="Import and export" />}>
      <OfflineBanner detail="connect to import or export" />
      <Card>
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            Put your plots on the map
          </AppText>
          <AppText variant="label" color="textSecondary">
            {FORMAT_NAMES}, up to 50 MB. You see a preview first.
          </AppText>
        </View>
        <Button
          label="Import a file"
          icon="upload-file"
          isBusy={startImport.isPending}
          isDisabled={!isOnline}
          onPress={startImport.mutate}
        />
      </Card>
      <RecentImports />
      <ExportRows />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({texts: {gap: spacing.xs}});
