import { useRef, useState } from 'react';
import { MAX_MESSAGE_LENGTH } from '../../../domain/conversation';
import { createId } from '../../../domain/ids';
import { ComposerBar } from '../../components/forms/ComposerBar';
import { OFFLINE_MESSAGE } from '../../errorMessages';
import { useIsOffline } from '../../hooks/useConnection';
import { useDraft } from '../../hooks/useDraft';
import { useMemberSession, useServices } from '../../providers/contexts';

function findSendError(text: string, isOffline: boolean): string | null {
  if (text.trim().length > MAX_MESSAGE_LENGTH) {
    return `Use ${MAX_MESSAGE_LENGTH} characters or fewer.`;
  }
  return isOffline ? OFFLINE_MESSAGE : null;
}

export function MessageComposer({ conversationId }: { conversationId: string }) {
  const { outbox } = useMemberSession();
  const { clock } = useServices();
  const draft = useDraft(`message:${conversationId}`, { text: '' });
  const [text, setText] = useState(draft.restoredValues?.text ?? '');
  // A second tap can arrive before the emptied input has rendered.
  const latestText = useRef(text);
  const error = findSendError(text, useIsOffline());

  function changeText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
    draft.saveValues({ text: nextText });
  }

  function sendMessage(): void {
    const trimmedText = latestText.current.trim();
    if (trimmedText === '' || error) {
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
      error={error}
      onChangeText={changeText}
      onSend={sendMessage}
    />
  );
}
