import {randomUUID} from 'expo-crypto';
import {useCallback, useState} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/TextField';
import {useDialogs} from '../../../hooks/useDialogs';
import type {PointEditor} from '../../../hooks/usePointEditor';
import {isMediaKind} from '../../../utils/mediaRules';
import {
  addFormField,
  removeFormField,
  renameFormField,
  type FieldDefinition,
  type FieldInput,
} from '../../../utils/pointForm';
import {MAX_FIELD_COUNT, type FieldKind} from '../../../utils/pointRules';
import {AddItemDialog} from './AddItemDialog';
import {FieldEditor} from './FieldEditor';
import {RenameItemDialog} from './RenameItemDialog';

interface PointFormFieldsProps {
  editor: PointEditor;
  ownerId: string | undefined;
  onReorder(): void;
}

export function PointFormFields({
  editor,
  ownerId,
  onReorder,
}: PointFormFieldsProps) {
  const {values, errors, setFieldValue, setValues} = editor;
  const {confirmAction} = useDialogs();
  const [isAddingItem, setIsAddingItem] = useState(false);
  const [renamedField, setRenamedField] = useState<FieldDefinition | null>(
    null,
  );

  const changeInput = useCallback(
    (fieldId: string, input: FieldInput) =>
      setFieldValue(`inputs.${fieldId}`, input),
    [setFieldValue],
  );

  const deleteItem = useCallback(
    async (field: FieldDefinition) => {
      const isConfirmed = await confirmAction({
        title: `Delete “${field.label}”?`,
        message:
          'The item and its value are deleted for everyone when you save.',
        confirmLabel: 'Delete item',
        isDestructive: true,
      });
      if (isConfirmed) {
        setValues(current => removeFormField(current, field.id));
      }
    },
    [confirmAction, setValues],
  );

  function addItem(kind: FieldKind): void {
    setValues(addFormField(values, {id: randomUUID(), ...kind}));
    setIsAddingItem(false);
  }

  function renameItem(fieldId: string, label: string): void {
    setValues(renameFormField(values, fieldId, label));
    setRenamedField(null);
  }

  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={name => setFieldValue('name', name)}
      />
      {values.fields.map(field => (
        <FieldEditor
          key={field.id}
          field={field}
          input={values.inputs[field.id] ?? ''}
          error={errors.inputs?.[field.id]}
          upload={isMediaKind(field.type) ? editor.upload : undefined}
          onChange={changeInput}
          onRename={setRenamedField}
          onDelete={deleteItem}
        />
      ))}
      {values.fields.length < MAX_FIELD_COUNT ? (
        <Button
          label="Add item"
          icon="add"
          variant="outline"
          onPress={() => setIsAddingItem(true)}
        />
      ) : (
        <AppText variant="label" color="textSecondary" isCentered>
          A point holds up to {MAX_FIELD_COUNT} items.
        </AppText>
      )}
      {values.fields.length > 1 && (
        <Button
          label="Reorder items"
          icon="swap-vert"
          variant="text"
          onPress={onReorder}
        />
      )}
      {isAddingItem && (
        <AddItemDialog
          ownerId={ownerId}
          existingFields={values.fields}
          onAdd={addItem}
          onCancel={() => setIsAddingItem(false)}
        />
      )}
      {renamedField && (
        <RenameItemDialog
          initialLabel={renamedField.label}
          otherFields={values.fields.filter(({id}) => id !== renamedField.id)}
          onRename={label => renameItem(renamedField.id, label)}
          onCancel={() => setRenamedField(null)}
        />
      )}
    </>
  );
}
