import type { ObjectSchema } from 'yup';
import { REQUEST_LIMITS } from '../../../domain/maintenance';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField, type TextFieldProps } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useSheet } from '../../providers/SheetProvider';

interface CommentSheetFormProps {
  draftKey: string;
  schema: ObjectSchema<{ text: string }>;
  field: Pick<TextFieldProps, 'label' | 'hint' | 'annotation' | 'placeholder'>;
  submitLabel: string;
  onSubmit(text: string, documentId: string): Promise<void>;
}

/** The content of a sheet that sends one comment, and closes when it has. */
export function CommentSheetForm({ draftKey, schema, field, ...props }: CommentSheetFormProps) {
  const form = useForm({
    draftKey,
    schema,
    initialValues: { text: '' },
    onSubmit: ({ text }, documentId) => props.onSubmit(text, documentId),
    onSuccess: useSheet().closeSheet,
  });
  return (
    <>
      <TextField
        {...field}
        {...form.getFieldProps('text')}
        lengthLimit={REQUEST_LIMITS.maxCommentLength}
        multiline
      />
      <SubmitButton form={form} label={props.submitLabel} />
    </>
  );
}
