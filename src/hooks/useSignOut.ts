import {useMutation} from '@tanstack/react-query';
import {showErrorToast} from '../services/toast';
import {flushUnsentData} from '../services/unsentData';
import {useDialogs} from './useDialogs';
import {useFormatters} from './useFormatters';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Asks for confirmation, naming any unsent data, then signs out. */
export function useSignOut() {
  const runtime = useRuntime();
  const workspace = useWorkspace();
  const {confirmAction} = useDialogs();
  const {formatCount} = useFormatters();
  return useMutation({
    mutationFn: async () => {
      const unsentSummary = (await flushUnsentData(workspace))
        .map(({count, noun}) => formatCount(count, `unsent ${noun}`))
        .join(' and ');
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: unsentSummary
          ? `${unsentSummary} will be lost. Stay signed in to send them later.`
          : 'The offline copy of your map is removed from this phone.',
        confirmLabel: unsentSummary ? 'Discard and sign out' : 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed) {
        await runtime.signOut();
      }
    },
    onError: error => showErrorToast(error),
  });
}
