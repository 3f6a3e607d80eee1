import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldFrame';
import {useAccount} from '../../hooks/useAccount';
import {useAttachmentPicker} from '../../hooks/useAttachmentPicker';
import type {AttachmentUpload} from '../../hooks/useAttachmentUpload';
import {spacing} from '../../styles/theme';
import type {MediaItem} from '../../types/media';
import {isAttachment} from '../../utils/mediaItems';

interface AvatarFieldProps {
  displayName: string;
  avatar: MediaItem | null;
  upload: AttachmentUpload;
  onChange(avatar: MediaItem | null): void;
}

export function AvatarField({
  displayName,
  avatar,
  upload,
  onChange,
}: AvatarFieldProps) {
  const {id} = useAccount();
  const {pickAttachments, isPicking, isDisabled, pickError} =
    useAttachmentPicker(['image'], upload);
  const attachment = avatar && isAttachment(avatar) ? avatar : undefined;
  const avatarMediaId = typeof avatar === 'string' ? avatar : null;
  const {failure} = upload;
  const message =
    failure && failure.path === attachment?.path ? failure.message : pickError;

  async function pickPhoto() {
    const [picked] = await pickAttachments(1);
    if (picked) {
      onChange(picked);
    }
  }

  return (
    <View style={styles.field}>
      <Avatar
        user={{id, displayName, avatarMediaId}}
        localPath={attachment?.path}
        size={96}
      />
      <View style={styles.actions}>
        <Button
          label={avatar ? 'Change photo' : 'Add photo'}
          icon="photo-camera"
          variant="outline"
          shape="pill"
          isBusy={isPicking}
          isDisabled={isDisabled}
          onPress={pickPhoto}
        />
        {avatar && (
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="text"
            shape="pill"
            isDisabled={isDisabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {message !== undefined && <FieldError message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {alignItems: 'center', gap: spacing.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
