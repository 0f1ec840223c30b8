import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '../../../domain/search';
import { buildExcerpt } from '../../../domain/text';
import type { ListingFilter } from '../../../infrastructure/services/marketplace.service';
import { ChipBar, ChipOptions, type Option } from '../../components/Chips';
import { SearchField } from '../../components/forms/SearchField';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { LiveList } from '../../components/states/LiveList';
import { GUTTER, SPACING } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLiveList } from '../../hooks/useLiveList';
import { TabScreen } from '../../navigation/TabScreen';
import { useMemberServices } from '../../providers/contexts';
import { useBlockedIds } from '../moderation/useBlockedIds';
import { ListingCard, ListingGridSkeleton } from './ListingCard';
import { LISTING_TYPE_LABELS } from './listingDisplay';

const MAX_QUOTED_QUERY_LENGTH = 24;

const FILTER_OPTIONS: Option<ListingFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'sell', label: LISTING_TYPE_LABELS.sell },
  { value: 'trade', label: LISTING_TYPE_LABELS.trade },
  { value: 'free', label: LISTING_TYPE_LABELS.free },
  { value: 'mine', label: 'Mine' },
];

const EMPTY_TEXTS: Record<ListingFilter, { title: string; message: string }> = {
  all: { title: 'No listings yet', message: 'Post the first one. Only neighbors will see it.' },
  sell: { title: 'Nothing for sale yet', message: 'Your next buyer may be an elevator ride away.' },
  trade: { title: 'Nothing to trade yet', message: "Offer something, and say what you'd like." },
  free: { title: 'Nothing free right now', message: "Pass on something you don't use any more." },
  mine: { title: "You haven't listed anything", message: 'What you list will appear here.' },
};

export function MarketplaceScreen() {
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState<ListingFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const source = useMemberServices().marketplace.watchListings(filter, query);
  const list = useLiveList(source);
  const blockedIds = useBlockedIds();
  const rows = list.rows.filter(
    listing => !blockedIds.has(listing.sellerId) && matchesQuery(listing.title, query),
  );

  const createAction = { label: 'List an item', onPress: () => navigate('NewListing') };
  const noListings: EmptyStateProps = {
    ...EMPTY_TEXTS[filter],
    icon: 'storefront',
    action: { ...createAction, icon: 'add' },
  };
  const noResults: EmptyStateProps = {
    icon: 'search-off',
    tone: 'neutral',
    title: `No results for “${buildExcerpt(query, MAX_QUOTED_QUERY_LENGTH)}”`,
    message: 'Check the spelling, or try fewer words.',
    action:
      filter === 'all'
        ? { label: 'Show all listings', onPress: () => setSearchText('') }
        : { label: 'Search all listings', onPress: () => setFilter('all') },
  };
  const isEmpty = list.status === 'ready' && rows.length === 0;

  return (
    <TabScreen floatingAction={isEmpty ? undefined : createAction}>
      <View style={styles.search}>
        <SearchField label="Search listings" value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipBar>
        <ChipOptions options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </ChipBar>
      <LiveList
        key={source.key}
        list={{ ...list, rows }}
        numColumns={2}
        topPadding={0}
        skeleton={<ListingGridSkeleton />}
        empty={query ? noResults : noListings}
        renderRow={listing => <ListingCard listing={listing} hasStatusBadge={filter === 'mine'} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingTop: SPACING.md } });
