import {useMemo} from 'react';
import {object} from 'yup';
import {Button} from '../../../components/Button';
import {SectionTitle} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Dialog} from '../../../components/Dialog';
import {TextField} from '../../../components/TextField';
import {WrappingRow} from '../../../components/WrappingRow';
import {useForm} from '../../../hooks/useForm';
import {usePoints} from '../../../hooks/usePoints';
import type {FieldType} from '../../../types/api';
import {
  createLabelSchema,
  filterSuggestions,
  rankFieldKinds,
  type FieldKind,
} from '../../../utils/pointRules';
import {normalizeText} from '../../../utils/text';
import {FIELD_TYPES} from '../fields/fieldTypes';

const ADDABLE_TYPES = Object.keys(FIELD_TYPES) as FieldType[];

interface AddItemDialogProps {
  /** The owner whose labels are suggested. */
  ownerId: string | undefined;
  existingFields: FieldKind[];
  onAdd(kind: FieldKind): void;
  onCancel(): void;
}

export function AddItemDialog({
  ownerId,
  existingFields,
  onAdd,
  onCancel,
}: AddItemDialogProps) {
  const points = usePoints();
  const ownerKinds = useMemo(
    () => rankFieldKinds(points.filter(point => point.ownerId === ownerId)),
    [points, ownerId],
  );
  const form = useForm<FieldKind>({
    initialValues: {label: '', type: 'text'},
    validationSchema: object({label: createLabelSchema(existingFields)}),
    submitValues: async ({label, type}) =>
      onAdd({label: normalizeText(label), type}),
  });
  const suggestions = filterSuggestions(
    ownerKinds,
    existingFields,
    form.values.label,
  );

  return (
    <Dialog title="Add item" onDismiss={onCancel}>
      <TextField label="Label" {...form.bindField('label')} />
      <SectionTitle title="Type" />
      <WrappingRow>
        {ADDABLE_TYPES.map(type => (
          <Chip
            key={type}
            {...FIELD_TYPES[type]}
            isSelected={type === form.values.type}
            onPress={() => form.setFieldValue('type', type)}
          />
        ))}
      </WrappingRow>
      {suggestions.length > 0 && <SectionTitle title="Used on other points" />}
      <WrappingRow>
        {suggestions.map(kind => (
          <Chip
            key={kind.label}
            label={kind.label}
            icon={FIELD_TYPES[kind.type].icon}
            onPress={() => onAdd(kind)}
          />
        ))}
      </WrappingRow>
      <Button label="Add" onPress={form.submitForm} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </Dialog>
  );
}
