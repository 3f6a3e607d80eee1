import {useFormik} from 'formik';
import {useEffect, useMemo, useState} from 'react';
import {ApiError} from '../services/api/apiError';
import {redactEditDraft} from '../services/drafts';
import {PointConflictError} from '../services/pointWrites';
import {showErrorToast} from '../services/toast';
import type {PointDetail} from '../types/api';
import type {EditBase, EditDraft} from '../types/draft';
import {
  areValuesEqual,
  diffPointContent,
  type PointContent,
} from '../utils/pointChanges';
import {
  convertServerErrors,
  createFormValues,
  listEditedFields,
  listFormAttachments,
  parseFormValues,
  replaceFormAttachment,
  type PointFormErrors,
  type PointFormValues,
} from '../utils/pointForm';
import {mergePointContent, type MergeResult} from '../utils/pointMerge';
import {useAttachmentUpload} from './useAttachmentUpload';
import {useFormatters} from './useFormatters';
import {useUpdatePoint} from './usePointMutations';
import {useIsPointMissing} from './usePoints';
import {useWorkspace} from './useWorkspace';

export interface EditConflict extends MergeResult {
  currentPoint: PointDetail;
}

interface PointEditorOptions {
  /** Fixed while the form is open, so that no sync replaces its content. */
  base: EditBase;
  draftValues?: PointFormValues;
  onSaved(): void;
}

/** The point editor's form: validation, the stored draft, saving and conflicts. */
export function usePointEditor({
  base,
  draftValues,
  onSaved,
}: PointEditorOptions) {
  const {drafts} = useWorkspace();
  const {decimalSeparator} = useFormatters();
  const isPointMissing = useIsPointMissing(base.id);
  const update = useUpdatePoint(base.id);
  const upload = useAttachmentUpload();
  const [saveError, setSaveError] = useState<unknown>(null);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const baseValues = useMemo(
    () => createFormValues(base, decimalSeparator),
    [base, decimalSeparator],
  );

  const parseValues = (values: PointFormValues) =>
    parseFormValues(values, decimalSeparator);

  const form = useFormik<PointFormValues>({
    initialValues: draftValues ?? baseValues,
    validateOnBlur: false,
    validate: values => parseValues(values).errors,
    onSubmit: values => uploadAndSave(values).catch(setSaveError),
  });
  const {values} = form;
  const isDirty = !areValuesEqual(values, baseValues);

  useEffect(() => {
    const draft: EditDraft = {
      kind: 'edit',
      id: base.id,
      updatedAt: Date.now(),
      base,
      values,
      editedFieldIds: listEditedFields(baseValues, values).map(({id}) => id),
    };
    const write = isDirty
      ? drafts.saveDraft(isPointMissing ? redactEditDraft(draft) : draft)
      : drafts.deleteDraft(base.id);
    write.catch(showErrorToast);
  }, [drafts, base, baseValues, values, isDirty, isPointMissing]);

  function discardDraft(): void {
    drafts.deleteDraft(base.id).catch(showErrorToast);
  }

  function finishEditing(): void {
    discardDraft();
    upload.deleteLocalFiles(listFormAttachments(values));
    onSaved();
  }

  async function uploadAndSave(submitted: PointFormValues): Promise<void> {
    setSaveError(null);
    const uploaded = await upload.uploadAll(
      listFormAttachments(submitted),
      attachment =>
        form.setValues(
          current => replaceFormAttachment(current, attachment),
          false,
        ),
    );
    if (uploaded) {
      const finalValues = uploaded.reduce(replaceFormAttachment, submitted);
      await saveContent(base, parseValues(finalValues).content);
    }
  }

  async function saveContent(
    original: EditBase,
    edited: PointContent,
  ): Promise<void> {
    setSaveError(null);
    setConflict(null);
    const changes = diffPointContent(original, edited);
    if (!changes) {
      return finishEditing();
    }
    try {
      await update.mutateAsync({...changes, version: original.version});
    } catch (error) {
      return error instanceof PointConflictError
        ? handleConflict(original, edited, error.currentPoint)
        : showSaveError(error, changes.fields ?? []);
    }
    finishEditing();
  }

  function handleConflict(
    original: EditBase,
    edited: PointContent,
    currentPoint: PointDetail,
  ): void {
    const result = mergePointContent(original, edited, currentPoint);
    if (diffPointContent(currentPoint, result.merged)) {
      setConflict({...result, currentPoint});
    } else {
      // The point already has my changes: an earlier save lost only its response.
      finishEditing();
    }
  }

  function showSaveError(error: unknown, sentFields: {id: string}[]): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const errors = convertServerErrors(fieldErrors, sentFields);
    if (Object.keys(errors).length > 0) {
      form.setErrors(errors);
    } else {
      setSaveError(error);
    }
  }

  return {
    values,
    baseValues,
    errors: (form.submitCount > 0 ? form.errors : {}) as PointFormErrors,
    setFieldValue: form.setFieldValue,
    setValues: form.setValues,
    isDirty,
    isSaving: form.isSubmitting || update.isPending,
    upload,
    saveError,
    conflict,
    submitForm: form.submitForm,
    discardDraft,
    dismissConflict: () => setConflict(null),
    overwriteConflict: ({currentPoint, merged}: EditConflict) =>
      saveContent(currentPoint, merged),
  };
}

export type PointEditor = ReturnType<typeof usePointEditor>;
