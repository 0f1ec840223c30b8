import { StyleSheet } from 'react-native';
import { buildExcerpt } from '../../../domain/text';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { useRequest } from '../../hooks/useRequest';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useColors } from '../../hooks/useTheme';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { MessageBubble } from './MessageBubble';

interface UnsentMessageProps {
  conversationId: string;
  text: string;
  time: string;
  isRefused: boolean;
  hasExplanation: boolean;
}

function DiscardButton({ conversationId }: { conversationId: string }) {
  const { outbox } = useMemberSession();
  const { confirmAction } = useSheet();

  function confirmDiscard(): void {
    confirmAction({
      title: "Delete what wasn't sent?",
      message: "The messages that couldn't be delivered will be removed from this phone.",
      confirmLabel: 'Delete',
      isDestructive: true,
      worksOffline: true,
      onConfirm: async () => outbox.dispatchEvent({ type: 'discarded', conversationId }),
    });
  }

  return <Button label="Delete unsent messages" variant="text" onPress={confirmDiscard} />;
}

/** A tap retries every unsent message of the conversation, so that they keep their order. */
export function UnsentMessage(props: UnsentMessageProps) {
  const { conversationId, text, time, isRefused, hasExplanation } = props;
  const { outbox } = useMemberSession();
  const { runRequest } = useRequest();
  const errorColor = useColors().tones.error.text;
  // Does not reveal a block, which is the usual cause of a refusal.
  const explanation = isRefused ? "This couldn't be delivered." : 'Not sent. Tap to retry.';
  useScreenReaderMessage(hasExplanation ? explanation : null);

  function retrySending(): void {
    runRequest(async () => outbox.dispatchEvent({ type: 'retried', conversationId }));
  }

  return (
    <Column>
      <Touchable label={`Retry sending: ${buildExcerpt(text)}`} onPress={retrySending}>
        <Row gap="sm" justify="flex-end" aria-hidden>
          <Icon name="refresh" color={errorColor} />
          <MessageBubble text={text} caption={time} isOwn />
        </Row>
        {hasExplanation && (
          <Text variant="caption" color={errorColor} style={styles.explanation}>
            {explanation}
          </Text>
        )}
      </Touchable>
      {hasExplanation && isRefused && (
        <Column align="flex-end">
          <DiscardButton conversationId={conversationId} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ explanation: { alignSelf: 'flex-end', marginTop: SPACING.xs } });
