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

const ACTION_LABELS: Partial<Record<RequestStatus, string>> = {
  acknowledged: 'Acknowledge',
  in_progress: 'Start work',
  resolved: 'Mark resolved',
  closed: 'Mark closed',
};

export function getStatusBadge(status: RequestStatus): BadgeProps {
  return { label: STATUS_LABELS[status], tone: STATUS_APPEARANCE[status].tone };
}

export function getTransitionAction(transition: StatusTransition): {
  label: string;
  icon: IconName;
} {
  const { toStatus } = transition;
  if (isReopening(transition)) {
    return { label: 'Reopen', icon: 'replay' };
  }
  const label = ACTION_LABELS[toStatus] ?? STATUS_LABELS[toStatus];
  return { label, icon: STATUS_APPEARANCE[toStatus].icon };
}
