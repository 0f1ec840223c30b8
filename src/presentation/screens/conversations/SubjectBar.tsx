import { StyleSheet } from 'react-native';
import type { Conversation } from '../../../domain/conversation';
import { joinDetails } from '../../../domain/text';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GUTTER, SPACING } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useColors } from '../../hooks/useTheme';
import { SubjectThumbnail } from './SubjectThumbnail';
import { useOpenLinkedScreen } from './useOpenLinkedScreen';
import { useSubjectSummary } from './useSubjectSummary';

export function SubjectBar({ conversation }: { conversation: Conversation }) {
  const openLinkedScreen = useOpenLinkedScreen();
  const colors = useColors();
  const subject = useSubjectSummary(conversation);
  const { title, detail, badge, isAvailable } = subject;
  const isLargeText = useIsLargeText();
  // At large text sizes, a badge would leave no room for the title.
  const caption = joinDetails(isLargeText && badge?.label, detail);

  function openSubject(): void {
    if (conversation.subjectType === 'listing') {
      openLinkedScreen('ListingDetail', { listingId: conversation.subjectId });
    } else {
      openLinkedScreen('LostFoundDetail', { itemId: conversation.subjectId });
    }
  }

  return (
    <Touchable
      label={joinDetails(`About ${title}`, detail, badge?.label)}
      disabled={!isAvailable}
      onPress={openSubject}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <SubjectThumbnail subject={subject} size={44} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {caption !== '' && (
          <Text
            variant="caption"
            isSecondary
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
      </Column>
      {badge && !isLargeText && <Badge {...badge} />}
      {isAvailable && <Icon name="chevron-right" color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm + 2,
    borderBottomWidth: 1,
  },
});
