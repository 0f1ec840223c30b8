import { useRef, useState } from 'react';
import { MAX_MESSAGE_LENGTH } from '../../../domain/conversation';
import { createId } from '../../../domain/ids';
import { ComposerBar } from '../../components/forms/ComposerBar';
import { useDraft } from '../../hooks/useDraft';
import { useMemberSession, useServices } from '../../providers/contexts';

const LENGTH_ERROR = `Use ${MAX_MESSAGE_LENGTH} characters or fewer.`;

export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { outbox } = useMemberSession();
  const { clock } = useServices();
  const draft = useDraft(`message:${conversationId}`, { text: '' });
  const [text, setText] = useState(draft.restoredValues?.text ?? '');
  // A second tap can arrive before the emptied input has rendered.
  const latestText = useRef(text);

  function changeText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
    draft.saveValues({ text: nextText });
  }

  function sendMessage(): void {
    const trimmedText = latestText.current.trim();
    if (trimmedText === '' || trimmedText.length > MAX_MESSAGE_LENGTH) {
      return;
    }
    const message = { id: createId(), conversationId, text: trimmedText, queuedAt: clock.getNow() };
    outbox.dispatchEvent({ type: 'queued', message });
    changeText('');
  }

  return (
    <ComposerBar
      label="Message"
      value={text}
      lengthLimit={MAX_MESSAGE_LENGTH}
      error={text.trim().length > MAX_MESSAGE_LENGTH ? LENGTH_ERROR : null}
      onChangeText={changeText}
      onSend={sendMessage}
    />
  );
}
