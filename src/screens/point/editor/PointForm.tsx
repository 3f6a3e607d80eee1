import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ScrollScreen} from '../../../components/Screen';
import {FormHeader} from '../../../components/ScreenHeader';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePointEditor} from '../../../hooks/usePointEditor';
import {usePoint} from '../../../hooks/usePoints';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {showToast} from '../../../services/toast';
import type {Point} from '../../../types/api';
import type {EditBase} from '../../../types/draft';
import {
  copyFieldInputs,
  createFormValues,
  listEditedFields,
  type PointFormValues,
} from '../../../utils/pointForm';
import {PointPicker} from '../PointPicker';
import {ConflictDialog} from './ConflictDialog';
import {FieldOrderEditor} from './FieldOrderEditor';
import {PointFormFields} from './PointFormFields';
import {SaveStatus} from './SaveStatus';

interface PointFormProps {
  base: EditBase;
  draftValues?: PointFormValues;
  /** Replaces this form with one that starts from `point`. */
  onRestart(point: EditBase, values?: PointFormValues): void;
}

export function PointForm({base, draftValues, onRestart}: PointFormProps) {
  const {drafts} = useWorkspace();
  const point = usePoint(base.id);
  const {decimalSeparator} = useFormatters();
  const [mode, setMode] = useState<'form' | 'order' | 'target'>('form');
  const editor = usePointEditor({
    base,
    draftValues,
    onSaved() {
      showToast('Saved');
      leaveScreen();
    },
  });
  const {values, conflict} = editor;
  const leaveScreen = useDiscardGuard({
    isDirty: editor.isDirty,
    message: `Your changes to “${base.name}” haven't been saved.`,
    canKeepDraft: true,
    onDiscard: editor.discardDraft,
  });

  /** Adds the edits to the draft of `target`, if it has one. */
  function moveEditsTo(target: Point): void {
    const editedFields = listEditedFields(editor.baseValues, values);
    const draft = drafts.store.getState()[target.id];
    const start =
      draft?.kind === 'edit'
        ? draft
        : {base: target, values: createFormValues(target, decimalSeparator)};
    editor.discardDraft();
    onRestart(start.base, copyFieldInputs(editedFields, values, start.values));
  }

  if (mode === 'order') {
    return (
      <FieldOrderEditor
        fields={values.fields}
        onChange={fields => editor.setFieldValue('fields', fields)}
        onDone={() => setMode('form')}
      />
    );
  }
  if (mode === 'target') {
    return (
      <PointPicker
        title="Move changes to"
        onPick={moveEditsTo}
        onCancel={() => setMode('form')}
      />
    );
  }

  const header = (
    <>
      <FormHeader
        title={`Edit ${base.kind}`}
        action={
          <Button
            label="Save"
            shape="pill"
            isBusy={editor.isSaving}
            isDisabled={editor.upload.isPicking}
            onPress={editor.submitForm}
          />
        }
      />
      <SaveStatus
        editor={editor}
        role={point?.role}
        isDraftRestored={draftValues !== undefined}
        onChooseTarget={() => setMode('target')}
      />
    </>
  );
  return (
    <ScrollScreen header={header} isLocked={editor.isSaving}>
      <PointFormFields
        editor={editor}
        ownerId={point?.ownerId}
        onReorder={() => setMode('order')}
      />
      {conflict && (
        <ConflictDialog
          conflict={conflict}
          onOverwrite={() => editor.overwriteConflict(conflict)}
          onReload={() => onRestart(conflict.currentPoint)}
          onCancel={editor.dismissConflict}
        />
      )}
    </ScrollScreen>
  );
}
