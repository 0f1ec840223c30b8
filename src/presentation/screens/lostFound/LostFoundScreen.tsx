import { TabScreen } from '../../navigation/TabScreen';

export function LostFoundScreen() {
  return <TabScreen>{null}</TabScreen>;
}
