import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OPEN_REQUESTS } from '../../../../domain/maintenance';
import { ChipBar, ChipOptions, type Option } from '../../../components/Chips';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { LiveList } from '../../../components/states/LiveList';
import { useFloatingAction } from '../../../hooks/useFloatingAction';
import { useLiveList } from '../../../hooks/useLiveList';
import { TabScreen } from '../../../navigation/TabScreen';
import { useMemberServices } from '../../../providers/contexts';
import { KnownIssueSection } from '../knownIssues/KnownIssueSection';
import { useAreaName } from '../useAreas';
import { ResidentRequestCard } from './ResidentRequestCard';
import { useRequestList } from './useRequestList';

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

const EMPTY_MESSAGE = 'Something broken? Tell the office, and follow the repair here.';

/** The full empty state does not fit under the known issues on a small screen. */
function KnownIssuesOnly() {
  return (
    <ScrollContent topPadding={0}>
      <KnownIssueSection />
      <Section title="Your requests">
        <ListRow icon="handyman" title={EMPTY_TITLES.open} subtitle={EMPTY_MESSAGE} />
      </Section>
    </ScrollContent>
  );
}

export function ResidentRequestList() {
  const { navigate } = useNavigation();
  const [category, setCategory] = useState<Category>('open');
  const list = useRequestList({ ...OPEN_REQUESTS, status: category === 'all' ? null : category });
  const knownIssues = useLiveList(useMemberServices().maintenance.watchOpenIssues()).rows;
  const hasKnownIssues = category === 'open' && knownIssues.length > 0;
  const hasOnlyKnownIssues = hasKnownIssues && list.isEmpty;
  const getAreaName = useAreaName();
  const createAction = { label: 'New request', onPress: () => navigate('RequestForm') };
  const floatingAction = useFloatingAction(list, createAction);

  return (
    <TabScreen floatingAction={hasOnlyKnownIssues ? createAction : floatingAction}>
      <ChipBar>
        <ChipOptions options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </ChipBar>
      {hasOnlyKnownIssues ? (
        <KnownIssuesOnly />
      ) : (
        <LiveList
          key={category}
          list={list}
          topPadding={0}
          header={hasKnownIssues && <KnownIssueSection nextTitle="Your requests" />}
          empty={{
            icon: 'handyman',
            title: EMPTY_TITLES[category],
            message: EMPTY_MESSAGE,
            action: { ...createAction, icon: 'add' },
          }}
          renderRow={request => (
            <ResidentRequestCard request={request} areaName={getAreaName(request.areaId)} />
          )}
        />
      )}
    </TabScreen>
  );
}
