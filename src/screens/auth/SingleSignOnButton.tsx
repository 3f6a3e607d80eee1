import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useSsoProviderName, useSsoSignIn} from '../../hooks/useSingleSignOn';

/** Renders nothing unless the server has a provider. */
export function SingleSignOnButton() {
  const providerName = useSsoProviderName();
  const {mutate: signIn, isPending, error} = useSsoSignIn();
  if (providerName === undefined) {
    return null;
  }
  return (
    <>
      <Button
        label={`Continue with ${providerName}`}
        variant="outline"
        isBusy={isPending}
        onPress={signIn}
      />
      <ErrorBanner error={error} onRetry={signIn} />
    </>
  );
}
