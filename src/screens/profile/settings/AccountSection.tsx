import {useNavigation} from '@react-navigation/native';
import {RowGroup} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useAccount} from '../../../hooks/useAccount';
import {useSignOutOtherDevices} from '../../../hooks/useAccountSecurity';
import {useDialogs} from '../../../hooks/useDialogs';
import {showErrorToast, showToast} from '../../../services/toast';

function SignOutOthersRow() {
  const {confirmAction} = useDialogs();
  const {mutate, isPending} = useSignOutOtherDevices();

  function signOutOthers(): void {
    mutate(undefined, {
      onSuccess: () => showToast('Other devices are signed out'),
      onError: error => showErrorToast(error, signOutOthers),
    });
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out other devices?',
      message:
        'Every other phone that uses this account has to sign in again. This one stays signed in.',
      confirmLabel: 'Sign them out',
    });
    if (isConfirmed) {
      signOutOthers();
    }
  }

  return (
    <ListRow
      title="Sign out other devices"
      icon="phonelink-erase"
      hasChevron={false}
      disabled={isPending}
      onPress={confirmSignOut}
    />
  );
}

export function AccountSection() {
  const navigation = useNavigation();
  const {email, hasPassword} = useAccount();
  return (
    <RowGroup title="Account">
      <ListRow
        title={email}
        subtitle={
          hasPassword ? 'Only you see this address' : 'Uses single sign-on'
        }
        icon="mail-outline"
      />
      {hasPassword && (
        <ListRow
          title="Change password"
          icon="lock-outline"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <SignOutOthersRow />
      <ListRow
        title="Delete account"
        icon="delete-outline"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
