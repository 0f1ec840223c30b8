import { TabScreen } from '../../navigation/TabScreen';

export function MaintenanceScreen() {
  return <TabScreen>{null}</TabScreen>;
}
