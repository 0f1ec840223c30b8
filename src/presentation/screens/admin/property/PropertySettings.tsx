import { ScrollContent } from '../../../components/frame/ScrollContent';
import { SPACING } from '../../../constants/layout';
import { AreaSection } from './AreaSection';
import { RecordsSection } from './RecordsSection';
import { TowerSection } from './TowerSection';

export function PropertySettings() {
  return (
    <ScrollContent topPadding={SPACING.md}>
      <RecordsSection />
      <TowerSection />
      <AreaSection />
    </ScrollContent>
  );
}
