import type { MentionText } from '../../../domain/mention';
import { POST_LIMITS, replyInputSchema } from '../../../domain/post';
import { ComposerBar } from '../../components/forms/ComposerBar';
import { useForm } from '../../hooks/useForm';
import { useMemberServices } from '../../providers/contexts';
import { useMentionInput } from './mentions/useMentionInput';

const INITIAL_VALUES: MentionText = { text: '', mentions: [] };

interface ReplyComposerProps {
  postId: string;
  onSent(replyId: string): void;
}

export function ReplyComposer({ postId, onSent }: ReplyComposerProps) {
  const { community } = useMemberServices();
  const form = useForm<MentionText, MentionText>({
    draftKey: `thread:${postId}`,
    initialValues: INITIAL_VALUES,
    schema: replyInputSchema,
    onSubmit: (input, replyId) => community.publishReply(replyId, postId, input),
    onSuccess: (_input, replyId) => {
      form.resetForm();
      onSent(replyId);
    },
  });
  const { inputProps, suggestions } = useMentionInput(form);

  return (
    <>
      {suggestions}
      <ComposerBar
        {...form.getFieldProps('text')}
        {...inputProps}
        label="Write a reply"
        lengthLimit={POST_LIMITS.maxReplyLength}
        submitError={form.submitError}
        isSending={form.isSubmitting}
        onSend={form.submitForm}
      />
    </>
  );
}
