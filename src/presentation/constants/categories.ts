import type { Category } from '../../domain/category';
import type { IconName } from '../components/Icon';
import type { Tone } from './colors';

export const CATEGORY_APPEARANCE: Record<Category, { icon: IconName; tone: Tone }> = {
  general: { icon: 'forum', tone: 'neutral' },
  questions: { icon: 'help-outline', tone: 'info' },
  events: { icon: 'event', tone: 'success' },
  recommendations: { icon: 'thumb-up', tone: 'warning' },
  safety: { icon: 'health-and-safety', tone: 'error' },
};
