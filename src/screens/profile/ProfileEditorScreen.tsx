import {useState} from 'react';
import {FormScreen} from '../../components/FormScreen';
import {ProfileFields, useProfileForm} from './ProfileFields';
import {useFormExit} from './useFormExit';

export function ProfileEditorScreen() {
  const [isSaved, setIsSaved] = useState(false);
  const form = useProfileForm(() => setIsSaved(true));
  useFormExit({
    isSaved,
    isDirty: form.dirty,
    message: "The changes to your profile haven't been saved.",
  });
  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save"
      isSubmitting={form.isSubmitting}
      submitError={form.submitError}
      upload={form.upload}
      onSubmit={form.submitForm}>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
