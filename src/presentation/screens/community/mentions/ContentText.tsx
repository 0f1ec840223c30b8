import type { TextProps } from 'react-native';
import { splitIntoSegments } from '../../../../domain/mention';
import { getResolvedText, type Post, type Reply } from '../../../../domain/post';
import { Text } from '../../../components/Text';
import { useResident } from '../../../hooks/useResident';
import { useColors } from '../../../hooks/useTheme';
import { useOpenResidentCard } from '../useOpenResidentCard';

/** Shows the resident's current name, and `storedText` until that has loaded. */
function MentionLink({ userId, storedText }: { userId: string; storedText: string }) {
  const colors = useColors();
  const { status, displayName } = useResident(userId);
  const openResidentCard = useOpenResidentCard();
  if (status === 'former') {
    return `@${displayName}`;
  }
  return (
    <Text
      role="link"
      variant="bodyStrong"
      color={colors.primary}
      onPress={() => openResidentCard(userId)}
    >
      {status === 'loading' ? storedText : `@${displayName}`}
    </Text>
  );
}

interface ContentTextProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  content: Post | Reply;
}

/** The text of a post or a reply, with a link for each resolved mention. */
export function ContentText({ content, ...textProps }: ContentTextProps) {
  return (
    <Text {...textProps}>
      {splitIntoSegments(getResolvedText(content)).map(({ text, userId }, index) =>
        userId ? <MentionLink key={index} userId={userId} storedText={text} /> : text,
      )}
    </Text>
  );
}
