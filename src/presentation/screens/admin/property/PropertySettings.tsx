import { ScrollContent } from '../../../components/frame/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { AreaSection } from './AreaSection';
import { TowerSection } from './TowerSection';

export function PropertySettings() {
  return (
    <ScrollContent topPadding={SPACING.md}>
      <TowerSection />
      <AreaSection />
    </ScrollContent>
  );
}
