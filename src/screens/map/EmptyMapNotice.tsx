import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {PressableSurface} from '../../components/PressableSurface';
import {useStartImport} from '../../hooks/useImportUpload';
import {usePointCounts, usePointSyncStatus} from '../../hooks/usePoints';
import {useSketchActions} from '../../hooks/useSketch';
import {BAR_MAX_FONT_SCALE, radius, shadows, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';

/** Shown when a finished sync found no points at all. */
export function EmptyMapNotice() {
  const styles = useStyles();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const {startNewSketch} = useSketchActions();
  const {hasSynced} = usePointSyncStatus();
  const isEmpty = Object.keys(usePointCounts()).length === 0;
  if (!hasSynced || !isEmpty) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <PressableSurface
        onPress={() => navigation.navigate('NewPost')}
        style={styles.row}>
        <View style={styles.badge}>
          <Icon name="add-location-alt" color="accentText" />
        </View>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.fill}>
          No points yet — create one with a post
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </PressableSurface>
      <View style={styles.row}>
        <Button
          label="Draw"
          icon="polyline"
          variant="outline"
          shape="pill"
          onPress={() => startNewSketch('draw')}
          style={styles.fill}
        />
        <Button
          label="Import"
          icon="upload-file"
          variant="outline"
          shape="pill"
          isBusy={startImport.isPending}
          onPress={startImport.mutate}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet - 2,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  badge: {
    padding: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
  fill: {flex: 1},
}));
