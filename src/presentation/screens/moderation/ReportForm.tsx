import {
  REPORT_LIMITS,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportInputSchema,
  type ReportReason,
  type ReportTarget,
} from '../../../domain/report';
import { formatCount } from '../../../domain/text';
import { ChipGroup, ChipOptions } from '../../components/Chips';
import { Field } from '../../components/forms/Field';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

const INITIAL_VALUES: { reason: ReportReason | null; note: string } = { reason: null, note: '' };

const REASON_OPTIONS = REPORT_REASONS.map(value => ({ value, label: REPORT_REASON_LABELS[value] }));

function describeDisclosure({ targetType, messageIds }: ReportTarget): string {
  return targetType === 'conversation'
    ? `The office will see the ${formatCount(messageIds.length, 'message')} you chose, and nothing else from this conversation.`
    : 'Only the office sees your report and your name.';
}

interface ReportFormProps {
  target: ReportTarget;
  onSent?(): void;
}

/** The content of a sheet that asks a resident why they are reporting. */
export function ReportForm({ target, onSent }: ReportFormProps) {
  const { moderation } = useMemberServices();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const form = useForm({
    draftKey: `report:${target.targetType}:${target.targetId}`,
    initialValues: INITIAL_VALUES,
    schema: reportInputSchema,
    onSubmit: async input => {
      const { isDuplicate } = await moderation.submitReport(target, input);
      showToast(isDuplicate ? "You've already reported this" : 'Report sent to the office');
    },
    onSuccess: () => {
      closeSheet();
      onSent?.();
    },
  });
  return (
    <>
      <Text isSecondary>{describeDisclosure(target)}</Text>
      <Field label="What's wrong?" {...form.getErrorProps('reason')}>
        <ChipGroup>
          <ChipOptions
            options={REASON_OPTIONS}
            value={form.values.reason}
            onChange={reason => form.setValue('reason', reason)}
          />
        </ChipGroup>
      </Field>
      <TextField
        {...form.getFieldProps('note')}
        label="Details"
        annotation="Optional"
        placeholder="Anything that helps the office decide"
        lengthLimit={REPORT_LIMITS.maxNoteLength}
        multiline
      />
      <SubmitButton form={form} label="Send report" />
    </>
  );
}
