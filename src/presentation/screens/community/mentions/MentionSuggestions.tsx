import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ResidentProfile } from '../../../../domain/resident';
import { formatCount, joinDetails } from '../../../../domain/text';
import { IconButton } from '../../../components/IconButton';
import { ResidentLine } from '../../../components/ResidentLine';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import { useTowerName } from '../../../hooks/useAccount';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';
import { useColors } from '../../../hooks/useTheme';

/** Leaves room for the text and the keyboard on a small phone. */
const MAX_WINDOW_FRACTION = 0.2;

interface MentionSuggestionsProps {
  profiles: ResidentProfile[];
  onPick(profile: ResidentProfile): void;
  onDismiss(): void;
}

export function MentionSuggestions({ profiles, onPick, onDismiss }: MentionSuggestionsProps) {
  const colors = useColors();
  const getTowerName = useTowerName();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  useScreenReaderMessage(formatCount(profiles.length, 'suggestion'));
  return (
    <Row align="flex-start">
      <ScrollView keyboardShouldPersistTaps="always" style={[styles.list, { maxHeight }]}>
        {profiles.map(profile => (
          <Touchable
            key={profile.id}
            label={joinDetails(
              `Mention ${profile.displayName}`,
              profile.role === 'manager' ? 'Staff' : getTowerName(profile.towerId),
            )}
            onPress={() => onPick(profile)}
            style={styles.row}
          >
            <ResidentLine userId={profile.id} avatarSize={36} />
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon="close"
        label="Close suggestions"
        color={colors.secondaryText}
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs },
});
