import { knownIssueInputSchema, type KnownIssue } from '../../../../domain/knownIssue';
import { REQUEST_LIMITS } from '../../../../domain/maintenance';
import { joinDetails } from '../../../../domain/text';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { ListRow } from '../../../components/ListRow';
import { useForm } from '../../../hooks/useForm';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { formatFollowerCount } from './formatFollowerCount';

interface SharingProps {
  requestId: string;
  /** Null while the request is not shared. */
  issue: KnownIssue | null;
}

function SharingForm({ requestId, issue }: SharingProps) {
  const { maintenance } = useMemberServices();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  const form = useForm({
    draftKey: `knownIssue:${requestId}`,
    // The resident's own title is not offered: it may identify them.
    initialValues: { title: issue?.title ?? '' },
    schema: knownIssueInputSchema,
    onSubmit: ({ title }) => maintenance.shareRequest(requestId, title),
    onSuccess: () => {
      closeSheet();
      showToast(issue ? 'Title saved' : 'Shared with residents');
    },
  });
  return (
    <>
      <TextField
        {...form.getFieldProps('title')}
        label="Title for residents"
        placeholder="For example, “The pool is closed”"
        hint="They see this title, the area and the status. Never the reporter, description or photos."
        lengthLimit={REQUEST_LIMITS.maxTitleLength}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={issue ? 'Save' : 'Share'} />
    </>
  );
}

export function SharingRow({ requestId, issue }: SharingProps) {
  const { maintenance } = useMemberServices();
  const { openSheet, showActions, confirmAction } = useSheet();
  const showToast = useToast();
  const openForm = (title: string) =>
    openSheet(title, <SharingForm requestId={requestId} issue={issue} />);

  function confirmUnshare(): void {
    confirmAction({
      title: 'Stop sharing this issue?',
      message: "Residents won't see it any more, and its followers won't get updates.",
      confirmLabel: 'Stop sharing',
      isDestructive: true,
      onConfirm: async () => {
        await maintenance.unshareRequest(requestId);
        showToast('No longer shared');
      },
    });
  }

  if (!issue) {
    return (
      <ListRow
        icon="groups"
        tone="neutral"
        title="Share as a known issue"
        subtitle="So that nobody reports it twice"
        onPress={() => openForm('Share as a known issue')}
      />
    );
  }
  return (
    <ListRow
      icon="groups"
      title={issue.title}
      subtitle={joinDetails('Known issue', formatFollowerCount(issue.followerCount))}
      onPress={() =>
        showActions(issue.title, [
          { label: 'Change title', icon: 'edit', onPress: () => openForm('Change title') },
          {
            label: 'Stop sharing',
            icon: 'visibility-off',
            isDestructive: true,
            onPress: confirmUnshare,
          },
        ])
      }
    />
  );
}
