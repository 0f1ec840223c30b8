import { useNavigation } from '@react-navigation/native';
import { POST_LIMITS, replyInputSchema, requireEditable, type Reply } from '../../../domain/post';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useForm } from '../../hooks/useForm';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices, useServices } from '../../providers/contexts';
import { getMentionHint } from './mentions/getMentionHint';
import { useMentionInput } from './mentions/useMentionInput';

const TITLE = 'Edit reply';

function EditReplyForm({ reply }: { reply: Reply }) {
  const { goBack } = useNavigation();
  const { clock } = useServices();
  const { community } = useMemberServices();
  const showToast = useToast();
  const form = useForm({
    draftKey: `reply:${reply.id}`,
    initialValues: { text: reply.text, mentions: reply.mentions },
    schema: replyInputSchema,
    onSubmit: input => {
      requireEditable(reply, clock.getNow());
      return community.editReply(reply.id, input);
    },
    onSuccess: () => {
      showToast('Reply updated');
      goBack();
    },
  });
  const { inputProps, suggestions } = useMentionInput(form);
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save changes" footer={suggestions}>
      <TextField
        {...form.getFieldProps('text')}
        {...inputProps}
        label="Your reply"
        hint={getMentionHint(form.values.mentions)}
        lengthLimit={POST_LIMITS.maxReplyLength}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

export function EditReplyScreen() {
  const { replyId } = useRouteParams<'EditReply'>();
  const document = useLiveDocument(useMemberServices().community.watchReply(replyId));
  return document.row ? (
    <EditReplyForm reply={document.row} />
  ) : (
    <DocumentFallback
      title={TITLE}
      document={document}
      unavailableMessage="This reply, or its post, is gone."
    />
  );
}
