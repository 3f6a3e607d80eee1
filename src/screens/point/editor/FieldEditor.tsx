import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import type {AttachmentUpload} from '../../../hooks/useAttachmentUpload';
import {spacing} from '../../../styles/theme';
import {isMediaKind} from '../../../utils/mediaRules';
import type {FieldDefinition, FieldInput} from '../../../utils/pointForm';
import {DateValueInput} from '../fields/DateValueInput';
import {MediaValueInput} from '../fields/MediaValueInput';
import {NumberValueInput} from '../fields/NumberValueInput';
import {TextValueInput} from '../fields/TextValueInput';

interface FieldEditorProps {
  field: FieldDefinition;
  input: FieldInput;
  error?: string;
  /** Given to media fields only, so that its progress renders no others. */
  upload?: AttachmentUpload;
  onChange(fieldId: string, input: FieldInput): void;
  onRename(field: FieldDefinition): void;
  onDelete(field: FieldDefinition): void;
}

function ValueInput({field, input, error, upload, onChange}: FieldEditorProps) {
  const commonProps = {
    label: field.label,
    error,
    onChange: (newInput: FieldInput) => onChange(field.id, newInput),
  };
  if (upload && isMediaKind(field.type)) {
    return (
      <MediaValueInput
        {...commonProps}
        kind={field.type}
        input={input}
        upload={upload}
      />
    );
  }
  const inputProps = {...commonProps, input: input as string};
  switch (field.type) {
    case 'number':
      return <NumberValueInput {...inputProps} />;
    case 'date':
      return <DateValueInput {...inputProps} />;
    default:
      return <TextValueInput {...inputProps} />;
  }
}

/** One item of the form. Memoised, because a point has up to 200. */
export const FieldEditor = memo(function FieldEditor(props: FieldEditorProps) {
  const {field, onRename, onDelete} = props;
  return (
    <View style={styles.item}>
      <View style={styles.heading}>
        <AppText
          variant="labelStrong"
          color="textSecondary"
          style={styles.label}>
          {field.label}
        </AppText>
        <IconButton
          icon="drive-file-rename-outline"
          accessibilityLabel={`Rename ${field.label}`}
          color="textSecondary"
          onPress={() => onRename(field)}
        />
        <IconButton
          icon="delete-outline"
          accessibilityLabel={`Delete ${field.label}`}
          color="textSecondary"
          onPress={() => onDelete(field)}
        />
      </View>
      <ValueInput {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The buttons' 44-point targets add to the gap between the items.
  item: {marginTop: -spacing.xs},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  label: {flex: 1, paddingVertical: 6},
});
