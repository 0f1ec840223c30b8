import { useFormik, yupToFormErrors, type FormikErrors } from 'formik';
import { useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../providers/contexts';
import { useDraft } from './useDraft';
import { useIsMounted } from './useIsMounted';
import { useRequest } from './useRequest';

interface FormOptions<Values, Input> {
  /** In the order of the fields on screen, which decides the first invalid one. */
  initialValues: Values;
  /** Converts the values as typed into the input that is sent. */
  schema: { validateSync(values: unknown, options: { abortEarly: boolean }): Input };
  /** Keeps the values on the device until they are sent. */
  draftKey?: string;
  /** `documentId` is the same when a failed attempt is retried. */
  onSubmit(input: Input, documentId: string): Promise<unknown>;
  /** Runs after `onSubmit` has succeeded and the draft is gone, unless the user has left. */
  onSuccess?(input: Input, documentId: string): void;
  /** Replaces the immediate send of valid input, to ask a question first. */
  onBeforeSubmit?(input: Input, sendInput: () => Promise<boolean>): void;
}

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values] &
  string;

/** A `Field`, which scrolls into view when it is focused, or a bare text input. */
export interface FieldHandle {
  focus(): void;
}

interface ErrorProps {
  ref(field: FieldHandle | null): void;
  error: string | undefined;
}

/** The part of a form that its frame needs, whatever its values are. */
export interface FormStatus {
  isSubmitting: boolean;
  submitError: string | null;
  draftStatus: 'none' | 'restored' | 'saved';
  /** The values differ from the initial ones, and leaving would lose them. */
  hasUnsavedChanges(): boolean;
  submitForm(): void;
  /** Restores the initial values and deletes the draft with the local copies in its `photoUris`. */
  resetForm(): void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  setValues(changes: Partial<Values>): void;
  /** For a `Field` around a control that is not a text input. */
  getErrorProps(name: keyof Values & string): ErrorProps;
  getFieldProps(name: TextFieldName<Values>): ErrorProps & {
    value: string;
    onChangeText(text: string): void;
  };
  focusField(name: TextFieldName<Values>): void;
}

export function useForm<Values extends object, Input>(
  options: FormOptions<Values, Input>,
): Form<Values> {
  const { initialValues, schema } = options;
  const { photos } = useServices();
  const draft = useDraft(options.draftKey, initialValues);
  const [draftStatus, setDraftStatus] = useState<FormStatus['draftStatus']>(
    draft.restoredValues ? 'restored' : 'none',
  );
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { runRequest, isRunning } = useRequest({ onError: setSubmitError });
  const fields = useRef(new Map<string, FieldHandle | null>());
  const isMounted = useIsMounted();
  const isSent = useRef(false);

  function validateValues(values: Values): FormikErrors<Values> {
    try {
      schema.validateSync(values, { abortEarly: false });
      return {};
    } catch (error) {
      return yupToFormErrors(error);
    }
  }

  async function sendInput(input: Input, values: Values): Promise<boolean> {
    setSubmitError(null);
    return runRequest(async () => {
      const documentId = draft.beginAttempt(values);
      await options.onSubmit(input, documentId);
      isSent.current = true;
      draft.clearDraft();
      if (isMounted()) {
        options.onSuccess?.(input, documentId);
      }
    });
  }

  const formik = useFormik<Values>({
    initialValues: draft.restoredValues ?? initialValues,
    validate: validateValues,
    validateOnChange: false,
    onSubmit: async values => {
      // A second tap can land while the screen is closing.
      if (isSent.current) {
        return;
      }
      const input = schema.validateSync(values, { abortEarly: true });
      if (options.onBeforeSubmit) {
        options.onBeforeSubmit(input, () => sendInput(input, values));
      } else {
        await sendInput(input, values);
      }
    },
  });

  // Handlers that outlive a render, such as the photo picker's, must not restore older values.
  const latestValues = useRef(formik.values);

  function setValues(changes: Partial<Values>): void {
    const values = { ...latestValues.current, ...changes };
    latestValues.current = values;
    isSent.current = false;
    // Errors appear at the first attempt, and follow the input from then on.
    formik.setValues(values, formik.submitCount > 0);
    draft.saveValues(values).then(isSaved => setDraftStatus(isSaved ? 'saved' : 'none'));
  }

  function setValue(name: keyof Values, value: unknown): void {
    setValues({ [name]: value } as Partial<Values>);
  }

  function getErrorProps(name: keyof Values & string): ErrorProps {
    const error = formik.errors[name];
    return {
      ref: field => {
        fields.current.set(name, field);
      },
      error: typeof error === 'string' ? error : undefined,
    };
  }

  function focusField(name: string): void {
    fields.current.get(name)?.focus();
  }

  function submitForm(): void {
    const errors: Record<string, unknown> = validateValues(latestValues.current);
    const invalidName = Object.keys(initialValues).find(name => typeof errors[name] === 'string');
    if (invalidName) {
      focusField(invalidName);
      AccessibilityInfo.announceForAccessibility(String(errors[invalidName]));
    }
    formik.submitForm();
  }

  function resetForm(): void {
    const { photoUris = [] }: { photoUris?: string[] } = latestValues.current;
    photos.discardPhotos(photoUris);
    latestValues.current = initialValues;
    formik.resetForm({ values: initialValues });
    draft.clearDraft();
    setDraftStatus('none');
    setSubmitError(null);
  }

  return {
    values: formik.values,
    isSubmitting: isRunning,
    submitError,
    draftStatus,
    hasUnsavedChanges: () =>
      !isSent.current && draftStatus === 'none' && !isEqual(latestValues.current, initialValues),
    setValue,
    setValues,
    getErrorProps,
    focusField,
    submitForm,
    resetForm,
    getFieldProps: name => ({
      ...getErrorProps(name),
      value: String(formik.values[name]),
      onChangeText: text => setValue(name, text),
    }),
  };
}
