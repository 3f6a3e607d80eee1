import {StyleSheet, View} from 'react-native';
import {Banner, ErrorBanner} from '../../../components/Banner';
import {UploadProgress} from '../../../components/media/UploadProgress';
import {OfflineBanner} from '../../../components/OfflineBanner';
import type {PostComposer} from '../../../hooks/usePostComposer';
import {useIsOnline} from '../../../hooks/useRuntime';
import {ApiError, hasErrorCode} from '../../../services/api/apiError';
import {spacing} from '../../../styles/theme';

const LOST_POINT_MESSAGE =
  "You can't post on that point any more. Choose another place below.";

function findErrorMessage({draft, choice, errors, sendError}: PostComposer) {
  if (draft.sentBody) {
    return undefined;
  }
  if (choice.isPointLost || hasErrorCode(sendError, 'not_found', 'forbidden')) {
    return LOST_POINT_MESSAGE;
  }
  if (Object.values(errors).some(Boolean)) {
    return 'Not ready to post. Check the items marked in red.';
  }
  return sendError instanceof ApiError
    ? Object.values(sendError.fieldErrors)[0]
    : undefined;
}

function StatusBanner({composer}: {composer: PostComposer}) {
  const {upload, sendError, submitPost} = composer;
  const isOnline = useIsOnline();
  const errorMessage = findErrorMessage(composer);
  const isBlockedOffline = hasErrorCode(sendError, 'offline');
  if (upload.progress) {
    return <UploadProgress upload={upload} />;
  }
  if (errorMessage) {
    return <Banner icon="error-outline" tone="error" message={errorMessage} />;
  }
  if (!isOnline) {
    const detail = isBlockedOffline
      ? 'not sent. Kept as a draft until you have signal.'
      : 'this post is kept as a draft';
    return <OfflineBanner detail={detail} />;
  }
  return (
    !isBlockedOffline && <ErrorBanner error={sendError} onRetry={submitPost} />
  );
}

/** The one message about sending. It stays above the scrolled form, where Post is. */
export function SendStatus({composer}: {composer: PostComposer}) {
  return (
    <View style={styles.container}>
      <StatusBanner composer={composer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
