import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {UploadProgress} from '../../components/media/UploadProgress';
import {ScrollScreen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {useSignOut} from '../../hooks/useSignOut';
import {ProfileFields, useProfileForm} from '../profile/ProfileFields';

export function ProfileSetupScreen() {
  const form = useProfileForm();
  const signOut = useSignOut();
  return (
    <ScrollScreen header={<TabHeader title="Set up your profile" />}>
      <AppText color="textSecondary">
        Your team finds you by this name, and sees it on your edits.
      </AppText>
      <ProfileFields form={form} />
      <UploadProgress upload={form.upload} />
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Continue"
        isBusy={form.isSubmitting}
        isDisabled={form.upload.isPicking}
        onPress={form.submitForm}
      />
      <Button label="Sign out" variant="text" onPress={signOut.mutate} />
    </ScrollScreen>
  );
}
