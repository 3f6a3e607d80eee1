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
  const firstError = Object.values(errors).find(Boolean);
  if (firstError) {
    return `Not ready to post. ${firstError}`;
  }
  return sendError instanceof ApiError
    ? Object.values(sendError.fieldErrors)[0]
    : undefined;
}

interface SendStatusProps {
  composer: PostComposer;
  /** Leaves the composer and keeps the draft. */
  onClose(): void;
}

function StatusBanner({composer, onClose}: SendStatusProps) {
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
  if (!isOnline && isBlockedOffline) {
    return (
      <Banner
        icon="cloud-off"
        tone="warning"
        message="Offline · not sent. Send this draft when you have signal."
        action={{label: 'Close', onPress: onClose}}
      />
    );
  }
  if (!isOnline) {
    return <OfflineBanner detail="this post is kept as a draft" />;
  }
  return (
    !isBlockedOffline && <ErrorBanner error={sendError} onRetry={submitPost} />
  );
}

/** The one message about sending. It stays above the scrolled form, where Post is. */
export function SendStatus(props: SendStatusProps) {
  return (
    <View style={styles.container}>
      <StatusBanner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
