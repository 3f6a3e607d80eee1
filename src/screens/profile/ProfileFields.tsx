import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {TextField} from '../../components/TextField';
import {useAccount, useUpdateAccount} from '../../hooks/useAccount';
import {useAttachmentUpload} from '../../hooks/useAttachmentUpload';
import {useForm} from '../../hooks/useForm';
import type {MediaItem} from '../../types/media';
import {getMediaId, isAttachment} from '../../utils/mediaItems';
import {bioSchema, displayNameSchema} from '../../utils/validation';
import {AvatarField} from './AvatarField';

const validationSchema = object({
  displayName: displayNameSchema,
  bio: bioSchema,
});

interface ProfileValues {
  displayName: string;
  bio: string;
  avatar: MediaItem | null;
}

export function useProfileForm(onSaved?: () => void) {
  const {displayName, bio, avatarMediaId} = useAccount();
  const {mutateAsync: updateAccount} = useUpdateAccount();
  const upload = useAttachmentUpload();
  const form = useForm<ProfileValues>({
    initialValues: {displayName: displayName ?? '', bio, avatar: avatarMediaId},
    validationSchema,
    async submitValues({avatar, ...texts}) {
      const attachments = avatar && isAttachment(avatar) ? [avatar] : [];
      const uploaded = await upload.uploadAll(attachments, attachment =>
        form.setFieldValue('avatar', attachment),
      );
      if (!uploaded) {
        return;
      }
      const savedAvatar = uploaded[0] ?? avatar;
      const mediaId = savedAvatar && getMediaId(savedAvatar);
      // An unchanged id may be stale, when another phone has replaced the photo.
      await updateAccount(
        mediaId === avatarMediaId ? texts : {...texts, avatarMediaId: mediaId},
      );
      upload.deleteLocalFiles(uploaded);
      onSaved?.();
    },
  });
  return {...form, upload};
}

export function ProfileFields({
  form,
}: {
  form: ReturnType<typeof useProfileForm>;
}) {
  return (
    <>
      <AvatarField
        displayName={form.values.displayName}
        avatar={form.values.avatar}
        upload={form.upload}
        onChange={avatar => form.setFieldValue('avatar', avatar)}
      />
      <TextField
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        {...form.bindField('displayName')}
      />
      <TextField
        label="Bio"
        hint="Optional. Your farm, your role or where you work."
        multiline
        style={styles.bio}
        {...form.bindField('bio')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bio: {minHeight: 96},
});
