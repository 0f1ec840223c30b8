import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ResidentProfile } from '../../../../domain/resident';
import { formatCount, joinDetails } from '../../../../domain/text';
import { ResidentLine } from '../../../components/ResidentLine';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import { useTowerName } from '../../../hooks/useAccount';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';

/** Leaves room for the text and the keyboard on a small phone. */
const MAX_WINDOW_FRACTION = 0.2;

interface MentionSuggestionsProps {
  profiles: ResidentProfile[];
  onPick(profile: ResidentProfile): void;
}

export function MentionSuggestions({ profiles, onPick }: MentionSuggestionsProps) {
  const getTowerName = useTowerName();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  useScreenReaderMessage(formatCount(profiles.length, 'suggestion'));
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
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
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs } });
