import {FormScreen} from '../../components/FormScreen';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {ProfileFields, useProfileForm} from './ProfileFields';

export function ProfileEditorScreen() {
  const form = useProfileForm(() => leaveForm());
  const leaveForm = useDiscardGuard({
    isDirty: form.dirty,
    message: "The changes to your profile haven't been saved.",
  });
  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save"
      isSubmitting={form.isSubmitting}
      submitError={form.submitError}
      onSubmit={form.submitForm}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
