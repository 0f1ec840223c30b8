import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface MessageBubbleProps {
  text: string;
  /** The time, or the sending state. */
  caption: string;
  isOwn: boolean;
  /** Lets a long press copy the text. */
  isSelectable?: boolean;
}

/** The sender is shown by side and color only, so a screen reader needs it in words. */
export function formatMessageLabel({ text, caption, isOwn }: MessageBubbleProps): string {
  return `${isOwn ? 'You' : 'They'} wrote: ${text}, ${caption}`;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { text, caption, isOwn, isSelectable } = props;
  const colors = useColors();
  const color = isOwn ? colors.onPrimary : undefined;
  return (
    <View
      accessible
      aria-label={formatMessageLabel(props)}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        { backgroundColor: isOwn ? colors.primary : colors.surface },
      ]}
    >
      <Text color={color} selectable={isSelectable}>
        {text}
      </Text>
      <Text variant="badge" isSecondary color={color} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  own: { borderBottomRightRadius: SPACING.xs },
  incoming: { borderBottomLeftRadius: SPACING.xs },
  caption: { alignSelf: 'flex-end', fontWeight: '400' },
});
