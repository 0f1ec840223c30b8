import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OPEN_REQUESTS } from '../../../../domain/maintenance';
import { ChipBar, ChipOptions, type Option } from '../../../components/Chips';
import { LiveList } from '../../../components/states/LiveList';
import { useLiveList } from '../../../hooks/useLiveList';
import { TabScreen } from '../../../navigation/TabScreen';
import { useMemberServices } from '../../../providers/contexts';
import { KnownIssueSection } from '../knownIssues/KnownIssueSection';
import { useAreaName } from '../useAreas';
import { ResidentRequestCard } from './ResidentRequestCard';

type Category = 'open' | 'done' | 'all';

const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Resolved' },
  { value: 'all', label: 'All' },
];

const EMPTY_TITLES: Record<Category, string> = {
  open: 'No open requests',
  done: 'No resolved requests yet',
  all: 'No requests yet',
};

export function ResidentRequestList() {
  const { navigate } = useNavigation();
  const { maintenance } = useMemberServices();
  const [category, setCategory] = useState<Category>('open');
  const status = category === 'all' ? null : category;
  const list = useLiveList(maintenance.watchRequests({ ...OPEN_REQUESTS, status }));
  const knownIssues = useLiveList(maintenance.watchOpenIssues()).rows;
  const showsKnownIssues = category === 'open' && knownIssues.length > 0;
  // Known issues push the empty state's button off a small screen, so the floating one stays.
  const hasFloatingButton = !list.isEmpty || showsKnownIssues;
  const getAreaName = useAreaName();
  const createAction = { label: 'New request', onPress: () => navigate('RequestForm') };

  return (
    <TabScreen floatingAction={hasFloatingButton ? createAction : undefined}>
      <ChipBar>
        <ChipOptions options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </ChipBar>
      <LiveList
        key={category}
        list={list}
        topPadding={0}
        header={
          showsKnownIssues && (
            <KnownIssueSection nextTitle={list.rows.length > 0 ? 'Your requests' : null} />
          )
        }
        empty={{
          icon: 'handyman',
          title: EMPTY_TITLES[category],
          message: 'Something broken? Tell the office, and follow the repair here.',
          action: hasFloatingButton ? undefined : { ...createAction, icon: 'add' },
        }}
        renderRow={request => (
          <ResidentRequestCard request={request} areaName={getAreaName(request.areaId)} />
        )}
      />
    </TabScreen>
  );
}
