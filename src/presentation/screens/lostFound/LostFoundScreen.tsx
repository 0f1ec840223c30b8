import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LostFoundFilter } from '../../../infrastructure/services/lostFound.service';
import type { Option } from '../../components/Chips';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LiveList } from '../../components/states/LiveList';
import { GUTTER, SPACING } from '../../constants/layout';
import { useFloatingAction } from '../../hooks/useFloatingAction';
import { useLiveList } from '../../hooks/useLiveList';
import { TabScreen } from '../../navigation/TabScreen';
import { useMemberServices } from '../../providers/contexts';
import { useBlockedIds } from '../moderation/useBlockedIds';
import { LostFoundCard } from './LostFoundCard';

const FILTER_OPTIONS: Option<LostFoundFilter>[] = [
  { value: 'lost', label: 'Lost' },
  { value: 'found', label: 'Found' },
  { value: 'mine', label: 'Mine' },
];

const CREATE_LABELS: Record<LostFoundFilter, string> = {
  lost: 'Report a lost item',
  found: 'Report a found item',
  mine: 'Report an item',
};

const EMPTY_TEXTS: Record<LostFoundFilter, { title: string; message: string }> = {
  lost: { title: 'Nothing lost yet', message: 'Missing something? Ask your neighbors to look.' },
  found: {
    title: 'Nothing found yet',
    message: "Picked up something that isn't yours? Help it get home.",
  },
  mine: {
    title: "You haven't reported anything",
    message: 'What you lose or find will appear here.',
  },
};

export function LostFoundScreen() {
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState<LostFoundFilter>('lost');
  const items = useLiveList(useMemberServices().lostFound.watchItems(filter));
  const blockedIds = useBlockedIds();
  const list = { ...items, rows: items.rows.filter(item => !blockedIds.has(item.posterId)) };
  const createAction = {
    label: CREATE_LABELS[filter],
    onPress: () => navigate('NewLostFound', { kind: filter === 'found' ? 'found' : 'lost' }),
  };

  return (
    <TabScreen floatingAction={useFloatingAction(list, createAction)}>
      <View style={styles.filters}>
        <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <LiveList
        key={filter}
        list={list}
        topPadding={0}
        empty={{
          ...EMPTY_TEXTS[filter],
          icon: 'manage-search',
          action: { ...createAction, icon: 'add' },
        }}
        renderRow={item => <LostFoundCard item={item} hasStatusBadge={filter === 'mine'} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
