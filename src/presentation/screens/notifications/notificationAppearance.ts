import type { NotificationType } from '../../../domain/notification';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/colors';

export const NOTIFICATION_APPEARANCE: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  urgent: { icon: 'warning', tone: 'error' },
  alertResolved: { icon: 'check-circle', tone: 'success' },
  announcement: { icon: 'campaign', tone: 'info' },
  mention: { icon: 'alternate-email', tone: 'info' },
  reply: { icon: 'reply', tone: 'info' },
  post: { icon: 'forum', tone: 'info' },
  message: { icon: 'chat-bubble-outline', tone: 'success' },
  maintenance: { icon: 'handyman', tone: 'warning' },
  management: { icon: 'admin-panel-settings', tone: 'neutral' },
};
