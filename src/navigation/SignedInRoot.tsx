import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {DialogProvider} from '../components/DialogProvider';
import {OverflowMenuProvider} from '../components/OverflowMenu';
import {AccountContext, useAccountRefresh} from '../hooks/useAccount';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useRuntime} from '../hooks/useRuntime';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {ProfileSetupScreen} from '../screens/auth/ProfileSetupScreen';
import type {Workspace} from '../services/workspace';
import type {Account} from '../types/api';
import {AppNavigator} from './AppNavigator';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

function ServerUpdates() {
  useLiveUpdates();
  useAccountRefresh();
  return null;
}

/** Opens the account's workspace and provides it to every signed-in screen. */
export function SignedInRoot({account}: {account: Account}) {
  const runtime = useRuntime();
  const {showBoundary} = useErrorBoundary();
  const [workspace, setWorkspace] = useState<Workspace | null>(null);

  useEffect(() => {
    runtime.getWorkspace(account.id).then(setWorkspace, showBoundary);
  }, [runtime, account.id, showBoundary]);

  if (!workspace) {
    return null;
  }
  return (
    <WorkspaceContext value={workspace}>
      <AccountContext value={account}>
        <QueryClientProvider client={workspace.queries.client}>
          <ServerUpdates />
          <DialogProvider>
            <OverflowMenuProvider>
              {account.displayName === null ? (
                <ProfileSetupScreen />
              ) : (
                <ThemedNavigationContainer>
                  <AppNavigator />
                </ThemedNavigationContainer>
              )}
            </OverflowMenuProvider>
          </DialogProvider>
        </QueryClientProvider>
      </AccountContext>
    </WorkspaceContext>
  );
}
