import { commentInputSchema, REQUEST_LIMITS } from '../../../../domain/maintenance';
import { ComposerBar } from '../../../components/forms/ComposerBar';
import { useMember } from '../../../hooks/useAccount';
import { useForm } from '../../../hooks/useForm';
import { useMemberServices } from '../../../providers/contexts';

export type Thread = 'events' | 'notes';

interface RequestComposerProps {
  requestId: string;
  /** Each thread has its own draft, so a note is never sent as a comment. */
  thread: Thread;
  /** Runs when a valid entry starts to be sent. */
  onSend(): void;
}

export function RequestComposer({ requestId, thread, onSend }: RequestComposerProps) {
  const { maintenance } = useMemberServices();
  const commentLabel = useMember().isManager ? 'Write to the resident' : 'Add a comment';
  const addEntry = thread === 'notes' ? maintenance.addNote : maintenance.addComment;
  const form = useForm({
    draftKey: `request:${requestId}:${thread}`,
    initialValues: { text: '' },
    schema: commentInputSchema,
    onSubmit: ({ text }, id) => {
      onSend();
      return addEntry(id, { requestId, text });
    },
    onSuccess: () => form.resetForm(),
  });
  return (
    <ComposerBar
      {...form.getFieldProps('text')}
      label={thread === 'notes' ? 'Add an internal note' : commentLabel}
      lengthLimit={REQUEST_LIMITS.maxCommentLength}
      submitError={form.submitError}
      isSending={form.isSubmitting}
      onSend={form.submitForm}
    />
  );
}
