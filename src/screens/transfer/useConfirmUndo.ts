import {useDialogs} from '../../hooks/useDialogs';
import {useFormatters} from '../../hooks/useFormatters';
import {useUndoImport} from '../../hooks/useImports';
import {showErrorToast, showToast} from '../../services/toast';
import type {ImportSummary, UndoResult} from '../../types/import';
import {describeKeptPoints} from './importTexts';

/** Asks before undoing an import, and reports which points were kept. */
export function useConfirmUndo({id, pointCount}: ImportSummary) {
  const {chooseOption, confirmAction} = useDialogs();
  const formatters = useFormatters();
  const {formatCount} = formatters;
  const undo = useUndoImport(id);

  function reportResult(result: UndoResult) {
    const title = `Removed ${formatCount(result.deletedCount, 'point')}`;
    if (result.keptCount === 0) {
      showToast(title);
    } else {
      const message = describeKeptPoints(result, formatters);
      chooseOption({title, message, options: [], cancelLabel: 'OK'});
    }
  }

  function sendUndo() {
    undo
      .mutateAsync()
      .then(reportResult, error => showErrorToast(error, sendUndo));
  }

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `This removes its ${formatCount(pointCount, 'point')} for everyone, except those with a later edit or a post.`,
      confirmLabel: 'Remove points',
      isDestructive: true,
    });
    if (isConfirmed) {
      sendUndo();
    }
  }

  return {confirmUndo, isUndoing: undo.isPending};
}
