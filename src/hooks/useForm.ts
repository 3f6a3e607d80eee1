import {getIn, useFormik, type FormikConfig, type FormikValues} from 'formik';
import {useState} from 'react';
import {ApiError} from '../services/api/apiError';
import {getErrorMessage} from '../services/api/errorMessages';

interface FormOptions<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema'
> {
  submitValues(values: Values): Promise<unknown>;
  /** Maps an API error code to the field that shows its message. */
  fieldByErrorCode?: Record<string, keyof Values & string>;
}

/**
 * A Formik form that keeps its content when `submitValues` rejects. The error
 * appears beside the field that it names, or else in `submitError`.
 */
export function useForm<Values extends FormikValues>({
  submitValues,
  fieldByErrorCode = {},
  ...config
}: FormOptions<Values>) {
  const [submitError, setSubmitError] = useState<unknown>(null);

  function getFieldErrors(error: unknown): [string, string][] {
    if (!(error instanceof ApiError)) {
      return [];
    }
    const fieldName = fieldByErrorCode[error.code];
    return fieldName
      ? [[fieldName, getErrorMessage(error)]]
      : Object.entries(error.fieldErrors).filter(
          ([name]) => name in config.initialValues,
        );
  }

  const formik = useFormik({
    ...config,
    // Validation on blur would clear the errors that the server reported.
    validateOnBlur: false,
    async onSubmit(values, {setFieldError}) {
      setSubmitError(null);
      try {
        await submitValues(values);
      } catch (error) {
        const fieldErrors = getFieldErrors(error);
        fieldErrors.forEach(([name, message]) => setFieldError(name, message));
        setSubmitError(fieldErrors.length > 0 ? null : error);
      }
    },
  });

  /** Returns the props that connect a TextField to the field `name`. */
  function bindField(name: keyof Values & string) {
    return {
      value: formik.values[name] as string,
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      error:
        formik.submitCount > 0
          ? (getIn(formik.errors, name) as string | undefined)
          : undefined,
    };
  }

  return {...formik, submitError, bindField};
}
