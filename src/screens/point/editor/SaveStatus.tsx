import {StyleSheet, View} from 'react-native';
import {Banner, ErrorBanner} from '../../../components/Banner';
import {UploadProgress} from '../../../components/media/UploadProgress';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {PointEditor} from '../../../hooks/usePointEditor';
import {useIsOnline} from '../../../hooks/useRuntime';
import {hasErrorCode} from '../../../services/api/apiError';
import {spacing} from '../../../styles/theme';
import type {CachedPoint} from '../../../types/point';
import {describeInvalidInputs} from '../../../utils/pointForm';
import {canEditPoint} from '../../../utils/pointRules';

interface SaveStatusProps {
  editor: PointEditor;
  /** Undefined when the point is no longer visible. */
  role?: CachedPoint['role'];
  isDraftRestored: boolean;
  onChooseTarget(): void;
}

function StatusBanner({
  editor: {saveError, values, errors, upload, submitForm},
  role,
  isDraftRestored,
  onChooseTarget,
}: SaveStatusProps) {
  const isOnline = useIsOnline();
  if (upload.progress) {
    return <UploadProgress upload={upload} />;
  }
  const isPointMissing = !role || hasErrorCode(saveError, 'not_found');
  if (isPointMissing || !canEditPoint(role)) {
    const reason = isPointMissing
      ? 'This point was deleted or is no longer shared with you.'
      : "You don't have permission to edit this point any more.";
    return (
      <Banner
        icon="error-outline"
        tone="error"
        message={`${reason} Move your changes?`}
        action={{label: 'Move', onPress: onChooseTarget}}
      />
    );
  }
  if (Object.keys(errors).length > 0) {
    const message = `Not saved. Check ${describeInvalidInputs(values, errors)}.`;
    return <Banner icon="error-outline" tone="error" message={message} />;
  }
  const isBlockedOffline = hasErrorCode(saveError, 'offline');
  if (!isOnline) {
    const detail = isBlockedOffline
      ? 'not saved. Your changes are kept as a draft; save when you have signal.'
      : 'your changes are kept as a draft';
    return <OfflineBanner detail={detail} />;
  }
  if (saveError && !isBlockedOffline) {
    return <ErrorBanner error={saveError} onRetry={submitForm} />;
  }
  return (
    isDraftRestored && (
      <Banner icon="history" message="Showing your unsent draft." />
    )
  );
}

/** The one message about saving. It stays above the scrolled form, where Save is. */
export function SaveStatus(props: SaveStatusProps) {
  return (
    <View style={styles.container}>
      <StatusBanner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
