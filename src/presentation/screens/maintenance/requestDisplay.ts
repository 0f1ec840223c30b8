import type { MaintenanceRequest } from '../../../domain/maintenance';
import {
  isReopening,
  STATUS_LABELS,
  type RequestStatus,
  type StatusTransition,
} from '../../../domain/requestStatus';
import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<RequestStatus, Appearance> = {
  submitted: { icon: 'send', tone: 'neutral' },
  acknowledged: { icon: 'visibility', tone: 'info' },
  in_progress: { icon: 'build', tone: 'warning' },
  resolved: { icon: 'check', tone: 'success' },
  closed: { icon: 'done-all', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export const STILL_BROKEN_BADGE = {
  label: 'Still broken',
  icon: 'report-problem',
  tone: 'error',
} satisfies BadgeProps;

interface TransitionAction {
  label: string;
  /** Precedes the subject, as in "Resolve 3 requests?". */
  verb: string;
  icon: IconName;
}

const REOPEN_ACTION: TransitionAction = { label: 'Reopen', verb: 'Reopen', icon: 'replay' };

const ACTIONS_BY_STATUS: Partial<Record<RequestStatus, TransitionAction>> = {
  acknowledged: { label: 'Acknowledge', verb: 'Acknowledge', icon: 'visibility' },
  in_progress: { label: 'Start work', verb: 'Start work on', icon: 'build' },
  resolved: { label: 'Mark resolved', verb: 'Resolve', icon: 'check' },
  closed: { label: 'Mark closed', verb: 'Close', icon: 'done-all' },
};

export function getRequestAppearance({ status, isStillBroken }: MaintenanceRequest): Appearance {
  const { icon, tone } = isStillBroken ? STILL_BROKEN_BADGE : STATUS_APPEARANCE[status];
  return { icon, tone };
}

export function getStatusBadge(status: RequestStatus): BadgeProps {
  return { label: STATUS_LABELS[status], tone: STATUS_APPEARANCE[status].tone };
}

export function getTransitionAction(transition: StatusTransition): TransitionAction {
  const action = isReopening(transition) ? REOPEN_ACTION : ACTIONS_BY_STATUS[transition.toStatus];
  if (!action) {
    throw new Error(`No manager action leads to the status: toStatus=${transition.toStatus}`);
  }
  return action;
}
