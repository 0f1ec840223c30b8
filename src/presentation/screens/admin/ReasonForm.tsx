import { MEMBERSHIP_LIMITS, reasonInputSchema } from '../../../domain/membership';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useSheet } from '../../providers/SheetProvider';

interface ReasonFormProps {
  draftKey: string;
  hint: string;
  submitLabel: string;
  successMessage: string;
  onSubmit(reason: string): Promise<void>;
}

/** The sheet content in which a manager enters the reason for a rejection or a removal. */
export function ReasonForm({ draftKey, hint, submitLabel, ...props }: ReasonFormProps) {
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const form = useForm({
    draftKey,
    initialValues: { reason: '' },
    schema: reasonInputSchema,
    onSubmit: ({ reason }) => props.onSubmit(reason),
    onSuccess: () => {
      closeSheet();
      showToast(props.successMessage);
    },
  });
  return (
    <>
      <TextField
        {...form.getFieldProps('reason')}
        label="Reason"
        hint={hint}
        lengthLimit={MEMBERSHIP_LIMITS.maxReasonLength}
        multiline
      />
      <SubmitButton form={form} label={submitLabel} variant="destructive" />
    </>
  );
}
