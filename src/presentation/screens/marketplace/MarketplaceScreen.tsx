import { TabScreen } from '../../navigation/TabScreen';

export function MarketplaceScreen() {
  return <TabScreen>{null}</TabScreen>;
}
