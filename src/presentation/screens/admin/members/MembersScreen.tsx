import { useState } from 'react';
import isEqual from 'react-fast-compare';
import type { MemberFilter } from '../../../../infrastructure/services/members.service';
import { Chip, ChipBar, type Option } from '../../../components/Chips';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import type { EmptyStateProps } from '../../../components/states/EmptyState';
import { LiveList } from '../../../components/states/LiveList';
import { useTowers } from '../../../hooks/useAccount';
import { useMemberServices } from '../../../providers/contexts';
import { SearchBar } from '../SearchBar';
import { NO_RESULTS_STATE, useMembershipSearch } from '../useMembershipSearch';
import { MemberCard } from './MemberCard';

const EMPTY_STATES: Record<MemberFilter['status'], EmptyStateProps> = {
  approved: {
    icon: 'people',
    title: 'No members here yet',
    message: 'Residents appear here once you approve them.',
  },
  removed: {
    icon: 'person-off',
    tone: 'neutral',
    title: 'No removed members',
    message: 'People you remove appear here until they apply again.',
  },
};

export function MembersScreen() {
  const { members } = useMemberServices();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MemberFilter>({ status: 'approved' });
  const list = useMembershipSearch(query, token => members.watchMembers(filter, token));
  const towers = useTowers();
  const filterOptions: Option<MemberFilter>[] = [
    { label: 'All', value: { status: 'approved' } },
    { label: 'Managers', value: { status: 'approved', role: 'manager' } },
    ...towers.map(({ id, name }) => ({
      label: name,
      value: { status: 'approved', towerId: id } as const,
    })),
    { label: 'Removed', value: { status: 'removed' } },
  ];

  return (
    <Screen header={<Header title="Members" />}>
      <SearchBar label="Search name, unit or e-mail" value={query} onChangeText={setQuery} />
      <ChipBar>
        {filterOptions.map(({ label, value }) => (
          <Chip
            key={JSON.stringify(value)}
            label={label}
            isSelected={isEqual(value, filter)}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipBar>
      <LiveList
        key={JSON.stringify(filter)}
        list={list}
        topPadding={0}
        empty={query === '' ? EMPTY_STATES[filter.status] : NO_RESULTS_STATE}
        renderRow={member => <MemberCard member={member} />}
      />
    </Screen>
  );
}
