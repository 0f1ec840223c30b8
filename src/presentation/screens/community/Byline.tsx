import { StyleSheet, View } from 'react-native';
import { getContentType, type Post, type Reply } from '../../../domain/post';
import { joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { IconButton } from '../../components/IconButton';
import { ResidentLine } from '../../components/ResidentLine';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useResident } from '../../hooks/useResident';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { ContentMenu } from './ContentMenu';
import { useOpenResidentCard } from './useOpenResidentCard';

interface BylineProps {
  content: Post | Reply;
  avatarSize?: number;
  onDeleted?(): void;
}

/** The author and the age of a post or a reply, and the button for its menu. */
export function Byline({ content, avatarSize, onDeleted }: BylineProps) {
  const colors = useColors();
  const { status, displayName, towerName, role } = useResident(content.authorId);
  const openResidentCard = useOpenResidentCard();
  const { openSheet } = useSheet();
  const isOwn = useMemberSession().member.userId === content.authorId;
  const type = getContentType(content);
  const age = formatAge(content.createdAt, useTimeContext());
  const detail = joinDetails(age, content.editedAt !== null && 'Edited');

  function openMenu(): void {
    const title = isOwn ? `Your ${type}` : `${displayName}'s ${type}`;
    openSheet(title, <ContentMenu content={content} onDeleted={onDeleted} />);
  }

  return (
    <Row justify="space-between">
      <Touchable
        label={joinDetails(displayName, role === 'manager' ? 'Staff' : towerName, detail)}
        disabled={status === 'former'}
        onPress={() => openResidentCard(content.authorId)}
        style={styles.author}
      >
        <ResidentLine userId={content.authorId} detail={detail} avatarSize={avatarSize} />
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="more-horiz"
          label={`Options for ${displayName}'s ${type}`}
          color={colors.secondaryText}
          onPress={openMenu}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center' },
  menu: { marginRight: -SPACING.sm },
});
