import { TabScreen } from '../../navigation/TabScreen';

export function CommunityScreen() {
  return <TabScreen>{null}</TabScreen>;
}
