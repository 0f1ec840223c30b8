import { CATEGORY_LABELS, type Category } from '../../../domain/category';
import { Badge } from '../../components/Badge';
import { CATEGORY_APPEARANCE } from '../../constants/categories';

export function CategoryBadge({ category }: { category: Category }) {
  return <Badge label={CATEGORY_LABELS[category]} tone={CATEGORY_APPEARANCE[category].tone} />;
}
