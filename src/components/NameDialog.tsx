import {object} from 'yup';
import {useForm} from '../hooks/useForm';
import {normalizeText} from '../utils/text';
import {createTextSchema} from '../utils/validation';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {TextField} from './TextField';

interface NameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  maxLength: number;
  submitLabel?: string;
  /** The dialog shows the error and keeps the text when this rejects. */
  submitName(name: string): Promise<unknown>;
  /** Called on cancel and after a successful submit. */
  onClose(): void;
}

/** Asks for the name of something to create or rename. */
export function NameDialog({
  title,
  message,
  initialName = '',
  maxLength,
  submitLabel = 'Save',
  submitName,
  onClose,
}: NameDialogProps) {
  const form = useForm({
    initialValues: {name: initialName},
    validationSchema: object({
      name: createTextSchema({maxLength, requiredMessage: 'Enter a name.'}),
    }),
    async submitValues({name}) {
      await submitName(normalizeText(name));
      onClose();
    },
  });
  return (
    <Dialog title={title} message={message} onDismiss={onClose}>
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
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  );
}
