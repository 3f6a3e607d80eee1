import {View} from 'react-native';
import type {AttachmentUpload} from '../../hooks/useAttachmentUpload';
import {radius, shadows, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';

/** The progress of a form's uploads, with a button that cancels them. Empty while none runs. */
export function UploadProgress({upload}: {upload: AttachmentUpload}) {
  const styles = useStyles();
  if (!upload.progress) {
    return null;
  }
  const {phase, index, totalCount, fraction} = upload.progress;
  const verb = phase === 'compressing' ? 'Preparing' : 'Sending';
  const text =
    totalCount > 1 ? `${verb} ${index + 1} of ${totalCount}…` : `${verb}…`;
  return (
    <View style={styles.banner}>
      <View style={styles.progress}>
        <AppText aria-live="polite" variant="labelStrong">
          {text}
        </AppText>
        <ProgressBar accessibilityLabel="Upload" fraction={fraction} />
      </View>
      <Button
        label="Stop"
        accessibilityLabel="Stop sending"
        variant="text"
        shape="pill"
        onPress={upload.cancelUpload}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  progress: {flex: 1, gap: 6, paddingVertical: 10},
}));
