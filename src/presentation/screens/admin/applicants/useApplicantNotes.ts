import { formatCount } from '../../../../domain/text';
import type { ApplicantCheck } from '../../../../domain/verification';
import type { BadgeProps } from '../../../components/Badge';
import { useFormatResidence } from '../useFormatResidence';

/** What a manager should know before deciding on an applicant. */
export function useApplicantNotes(check: ApplicantCheck | undefined): BadgeProps[] {
  const formatResidence = useFormatResidence();
  if (!check) {
    return [];
  }
  const { rosterStatus, listedResidences, occupantCount, wasRemoved } = check;
  const notes: BadgeProps[] = [];
  if (rosterStatus === 'match') {
    notes.push({ tone: 'success', icon: 'verified', label: 'Matches the roster' });
  }
  if (rosterStatus === 'unverified') {
    const label = 'On the roster, e-mail not confirmed';
    notes.push({ tone: 'neutral', icon: 'mail-outline', label });
  }
  if (rosterStatus === 'otherResidence') {
    const label = `Roster says ${listedResidences.map(formatResidence).join(', ')}`;
    notes.push({ tone: 'warning', icon: 'swap-horiz', label });
  }
  if (occupantCount > 0) {
    const label = `${formatCount(occupantCount, 'resident is', 'residents are')} already in this unit`;
    notes.push({ tone: 'warning', icon: 'people', label });
  }
  if (wasRemoved) {
    notes.push({ tone: 'error', icon: 'person-off', label: 'Was removed before' });
  }
  return notes;
}
