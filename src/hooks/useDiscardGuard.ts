import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs} from './useDialogs';

interface DiscardGuardOptions {
  isDirty: boolean;
  /** Names what will be lost. */
  message: string;
  onDiscard?(): void;
}

/**
 * Asks before the user leaves a form with unsaved input, by any route.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useDiscardGuard({
  isDirty,
  message,
  onDiscard,
}: DiscardGuardOptions): (leave?: () => void) => void {
  const navigation = useNavigation();
  const {confirmAction} = useDialogs();
  const isBypassed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (!isBypassed.current) {
      const isConfirmed = await confirmAction({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (leave = navigation.goBack) => {
    isBypassed.current = true;
    leave();
  };
}
