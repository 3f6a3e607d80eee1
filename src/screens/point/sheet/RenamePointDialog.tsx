import {useState} from 'react';
import {object} from 'yup';
import {ErrorBanner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {TextField} from '../../../components/TextField';
import {useForm} from '../../../hooks/useForm';
import {useRenamePoint} from '../../../hooks/usePointMutations';
import {PointConflictError} from '../../../services/pointWrites';
import type {Point, PointDetail} from '../../../types/api';
import {resolveAuthor} from '../../../utils/authors';
import {MAX_POINT_NAME_LENGTH} from '../../../utils/pointRules';
import {normalizeText} from '../../../utils/text';
import {createTextSchema} from '../../../utils/validation';

const validationSchema = object({
  name: createTextSchema({
    maxLength: MAX_POINT_NAME_LENGTH,
    requiredMessage: 'Enter a name.',
  }),
});

interface RenamePointDialogProps {
  point: Point;
  onClose(): void;
}

export function RenamePointDialog({point, onClose}: RenamePointDialogProps) {
  // A sync does not replace it, so a rename by someone else is a conflict.
  const [basePoint, setBasePoint] = useState(point);
  const [conflictPoint, setConflictPoint] = useState<PointDetail>();
  const {mutateAsync: renamePoint} = useRenamePoint(conflictPoint ?? basePoint);
  const form = useForm({
    initialValues: {name: basePoint.name},
    validationSchema,
    async submitValues({name}) {
      try {
        await renamePoint(normalizeText(name));
        onClose();
      } catch (error) {
        if (!(error instanceof PointConflictError)) {
          throw error;
        }
        setConflictPoint(error.currentPoint);
      }
    },
  });

  function reloadName(currentPoint: Point): void {
    setBasePoint(currentPoint);
    setConflictPoint(undefined);
    form.setFieldValue('name', currentPoint.name);
  }

  return (
    <Dialog
      title={conflictPoint ? 'Changed by someone else' : `Rename ${point.kind}`}
      message={
        conflictPoint &&
        `${resolveAuthor(conflictPoint.updatedBy).displayName} saved this ${point.kind} as “${conflictPoint.name}”.`
      }
      onDismiss={onClose}>
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('name')}
      />
      <ErrorBanner error={form.submitError} />
      <Button
        label={conflictPoint ? 'Overwrite' : 'Save'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {conflictPoint && (
        <Button
          label="Reload"
          variant="outline"
          onPress={() => reloadName(conflictPoint)}
        />
      )}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  );
}
