export const CATEGORIES = ['general', 'questions', 'events', 'recommendations', 'safety'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  general: 'General',
  questions: 'Questions',
  events: 'Events',
  recommendations: 'Recommendations',
  safety: 'Safety',
};
