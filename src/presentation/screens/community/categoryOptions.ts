import { CATEGORIES, CATEGORY_LABELS, type Category } from '../../../domain/category';
import type { Option } from '../../components/Chips';

export const CATEGORY_OPTIONS: Option<Category>[] = CATEGORIES.map(category => ({
  value: category,
  label: CATEGORY_LABELS[category],
}));
