import {
  ANNOUNCEMENT_LIMITS,
  resolutionInputSchema,
  type Announcement,
} from '../../../domain/announcement';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';

function ResolutionForm({ alert }: { alert: Announcement }) {
  const { announcements } = useMemberServices();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const form = useForm({
    draftKey: `resolution:${alert.id}`,
    initialValues: { note: '' },
    schema: resolutionInputSchema,
    onSubmit: ({ note }) => announcements.resolveAlert(alert.id, note),
    onSuccess: () => {
      closeSheet();
      showToast('Alert resolved');
    },
  });
  return (
    <>
      <Text isSecondary>
        This clears the red banner and tells everyone who got the alert. It can't be undone.
      </Text>
      <TextField
        {...form.getFieldProps('note')}
        label="Update for residents"
        annotation="Optional"
        placeholder="What was fixed, and anything they should do now"
        lengthLimit={ANNOUNCEMENT_LIMITS.maxResolutionNoteLength}
        multiline
      />
      <SubmitButton form={form} label="Resolve and notify" />
    </>
  );
}

export function ResolveAlertButton({ alert }: { alert: Announcement }) {
  const { openSheet } = useSheet();
  return (
    <Button
      label="Mark as resolved"
      icon="check-circle-outline"
      onPress={() => openSheet('Resolve this alert?', <ResolutionForm alert={alert} />)}
    />
  );
}
