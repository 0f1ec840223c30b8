import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildExcerpt } from '../../../domain/text';
import type { ListingFilter } from '../../../infrastructure/services/marketplace.service';
import { Button } from '../../components/Button';
import { ChipBar, ChipOptions, type Option } from '../../components/Chips';
import { SearchField } from '../../components/forms/SearchField';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { LiveList } from '../../components/states/LiveList';
import { GUTTER, SPACING } from '../../constants/layout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFloatingAction } from '../../hooks/useFloatingAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { TabScreen } from '../../navigation/TabScreen';
import { ListingCard, ListingGridSkeleton } from './ListingCard';
import { LISTING_TYPE_LABELS } from './listingDisplay';
import { useListingSearch } from './useListingSearch';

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
  const { key, list, isPaused, resumeSearch } = useListingSearch(filter, query);
  const columnCount = useIsLargeText() ? 1 : 2;

  const createAction = { label: 'List an item', onPress: () => navigate('NewListing') };
  const resumeAction = { label: 'Search older listings', onPress: resumeSearch };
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
  const noRecentResults: EmptyStateProps = {
    icon: 'history',
    tone: 'neutral',
    title: 'No recent matches',
    message: 'An older listing may still match.',
    action: resumeAction,
  };
  const completeEmptyState = query ? noResults : noListings;
  const resumeButton = isPaused && list.rows.length > 0 && (
    <Button {...resumeAction} icon="history" variant="tonal" isCompact />
  );
  const floatingAction = useFloatingAction(list, isPaused ? undefined : createAction);

  return (
    <TabScreen floatingAction={floatingAction} footer={resumeButton}>
      <View style={styles.search}>
        <SearchField label="Search listings" value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipBar>
        <ChipOptions options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </ChipBar>
      <LiveList
        key={`${columnCount}:${key}`}
        list={list}
        numColumns={columnCount}
        topPadding={0}
        skeleton={<ListingGridSkeleton columnCount={columnCount} />}
        empty={isPaused ? noRecentResults : completeEmptyState}
        renderRow={listing => <ListingCard listing={listing} hasStatusBadge={filter === 'mine'} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingTop: SPACING.md } });
