import {useMutation} from '@tanstack/react-query';
import {useDialogs} from './useDialogs';
import {useRuntime} from './useRuntime';
import {showErrorToast} from '../services/toast';

/** Asks for confirmation, then signs out. */
export function useSignOut() {
  const runtime = useRuntime();
  const {confirmAction} = useDialogs();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: 'The offline copy of your map is removed from this phone.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed) {
        await runtime.signOut();
      }
    },
    onError: error => showErrorToast(error),
  });
}
