import { getResidenceKey, type Residence } from './membership';

export const VERIFICATION_LIMITS = { approvalChunkSize: 50, maxCheckedApplicantCount: 2000 };

/** An application as the manager saw it. It is approved only if its residence is still this one. */
export interface Application extends Residence {
  userId: string;
}

/** `unverified` would be a match if the applicant had confirmed their e-mail. */
export type RosterStatus = 'match' | 'unverified' | 'otherResidence' | 'unlisted';

export interface ApplicantCheck extends Application {
  rosterStatus: RosterStatus;
  /** The matching residence, or else all that the roster lists under the applicant's e-mail. */
  listedResidences: Residence[];
  /** The approved members of the unit. */
  occupantCount: number;
  wasRemoved: boolean;
}

export interface ApplicantChecks {
  hasRoster: boolean;
  checks: ApplicantCheck[];
}

export function getRosterStatus(
  residence: Residence,
  listedResidences: Residence[],
  isEmailVerified: boolean,
): RosterStatus {
  if (listedResidences.length === 0) {
    return 'unlisted';
  }
  if (!listedResidences.map(getResidenceKey).includes(getResidenceKey(residence))) {
    return 'otherResidence';
  }
  return isEmailVerified ? 'match' : 'unverified';
}

/** A removed member can still be on the roster, and needs a manager's own decision. */
export function isApprovableByRoster({ rosterStatus, wasRemoved }: ApplicantCheck): boolean {
  return rosterStatus === 'match' && !wasRemoved;
}
