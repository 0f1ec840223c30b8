import { memo } from 'react';
import { formatClockTime } from '../../../domain/time';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../hooks/useAccount';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { formatMessageLabel, MessageBubble } from './MessageBubble';
import type { ThreadMessage } from './useThreadMessages';

interface SelectableMessageProps {
  message: ThreadMessage;
  isSelected: boolean;
  onToggle(messageId: string): void;
}

export const SelectableMessage = memo(function SelectableMessageView(
  props: SelectableMessageProps,
) {
  const { message, isSelected, onToggle } = props;
  const colors = useColors();
  const bubble = {
    text: message.text,
    caption: formatClockTime(message.createdAt, useTimeContext()),
    isOwn: message.senderId === useMember().userId,
  };
  return (
    <Touchable
      role="checkbox"
      label={formatMessageLabel(bubble)}
      aria-checked={isSelected}
      onPress={() => onToggle(message.id)}
    >
      <Row gap="md" aria-hidden>
        <Icon
          name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
          color={isSelected ? colors.primary : colors.fieldBorder}
        />
        <Row isFlexible justify={bubble.isOwn ? 'flex-end' : 'flex-start'}>
          <MessageBubble {...bubble} />
        </Row>
      </Row>
    </Touchable>
  );
});
