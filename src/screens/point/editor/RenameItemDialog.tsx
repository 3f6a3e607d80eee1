import {object} from 'yup';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {TextField} from '../../../components/TextField';
import {useForm} from '../../../hooks/useForm';
import {createLabelSchema, type FieldKind} from '../../../utils/pointRules';
import {normalizeText} from '../../../utils/text';

interface RenameItemDialogProps {
  initialLabel: string;
  otherFields: FieldKind[];
  onRename(label: string): void;
  onCancel(): void;
}

export function RenameItemDialog({
  initialLabel,
  otherFields,
  onRename,
  onCancel,
}: RenameItemDialogProps) {
  const form = useForm({
    initialValues: {label: initialLabel},
    validationSchema: object({label: createLabelSchema(otherFields)}),
    submitValues: async ({label}) => onRename(normalizeText(label)),
  });
  return (
    <Dialog title="Rename item" onDismiss={onCancel}>
      <TextField
        label="Label"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        {...form.bindField('label')}
      />
      <Button label="Rename" onPress={form.submitForm} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}
