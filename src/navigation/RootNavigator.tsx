import {useRuntime} from '../hooks/useRuntime';
import {useSessionState} from '../hooks/useAuth';
import {FailureScreen} from '../screens/auth/FailureScreen';
import {AuthNavigator} from './AuthNavigator';
import {SignedInRoot} from './SignedInRoot';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

export function RootNavigator() {
  const runtime = useRuntime();
  const state = useSessionState();
  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <FailureScreen
          title="Couldn't open your account"
          message="Your phone didn't release your saved sign-in. Unlock it and try again."
          onRetry={() => runtime.restoreSession()}
        />
      );
    case 'signedOut':
      return (
        <ThemedNavigationContainer>
          <AuthNavigator />
        </ThemedNavigationContainer>
      );
    case 'signedIn': {
      const {account} = state.session;
      return <SignedInRoot key={account.id} account={account} />;
    }
  }
}
