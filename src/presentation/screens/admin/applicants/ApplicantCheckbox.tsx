import { memo } from 'react';
import isEqual from 'react-fast-compare';
import type { Membership } from '../../../../domain/membership';
import { joinDetails } from '../../../../domain/text';
import type { ApplicantCheck } from '../../../../domain/verification';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../hooks/useTheme';
import { PersonSummary } from '../PersonSummary';
import { useFormatResidence } from '../useFormatResidence';
import { ApplicantNotes } from './ApplicantNotes';
import { useApplicantNotes } from './useApplicantNotes';

interface ApplicantCheckboxProps {
  applicant: Membership;
  check: ApplicantCheck | undefined;
  isSelected: boolean;
  onToggle(applicant: Membership): void;
}

export const ApplicantCheckbox = memo(function ApplicantCheckboxView(
  props: ApplicantCheckboxProps,
) {
  const { applicant, check, isSelected, onToggle } = props;
  const colors = useColors();
  const residence = useFormatResidence()(applicant);
  const notes = useApplicantNotes(check);
  const noteLabels = notes.map(note => note.label);
  const checkbox = isSelected ? (
    <Icon name="check-box" color={colors.primary} />
  ) : (
    <Icon name="check-box-outline-blank" color={colors.fieldBorder} />
  );
  return (
    <Touchable
      role="checkbox"
      label={joinDetails(applicant.displayName, residence, applicant.email, ...noteLabels)}
      aria-checked={isSelected}
      onPress={() => onToggle(applicant)}
    >
      <Card>
        <PersonSummary person={applicant} trailing={checkbox} />
        <ApplicantNotes notes={notes} />
      </Card>
    </Touchable>
  );
}, isEqual);
