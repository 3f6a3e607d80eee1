import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs, type DialogOption} from './useDialogs';

type LeaveOption = DialogOption<'discard' | 'keepDraft'>;

const DISCARD: LeaveOption = {
  value: 'discard',
  label: 'Discard',
  variant: 'danger',
};
const KEEP_DRAFT: LeaveOption = {value: 'keepDraft', label: 'Keep as draft'};

interface DiscardGuardOptions {
  isDirty: boolean;
  /** Names what will be lost. */
  message: string;
  /** Also offers to leave without calling `onDiscard`. */
  canKeepDraft?: boolean;
  onDiscard?(): void;
}

/**
 * Asks before the user leaves a form with unsaved input, by any route.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useDiscardGuard({
  isDirty,
  message,
  canKeepDraft = false,
  onDiscard,
}: DiscardGuardOptions): (leave?: () => void) => void {
  const navigation = useNavigation();
  const {chooseOption} = useDialogs();
  const isBypassed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (!isBypassed.current) {
      const choice = await chooseOption({
        title: 'Discard changes?',
        message,
        options: canKeepDraft ? [DISCARD, KEEP_DRAFT] : [DISCARD],
        cancelLabel: 'Keep editing',
      });
      if (choice === null) {
        return;
      }
      if (choice === 'discard') {
        onDiscard?.();
      }
    }
    navigation.dispatch(data.action);
  });

  return (leave = navigation.goBack) => {
    isBypassed.current = true;
    leave();
  };
}
