import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CATEGORY_LABELS, type Category } from '../../../domain/category';
import { ChipBar, ChipOptions, type Option } from '../../components/Chips';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { CATEGORY_APPEARANCE } from '../../constants/categories';
import { useFloatingAction } from '../../hooks/useFloatingAction';
import { useLiveList } from '../../hooks/useLiveList';
import { TabScreen } from '../../navigation/TabScreen';
import { useMemberServices } from '../../providers/contexts';
import { CATEGORY_OPTIONS } from './categoryOptions';
import { PostFeed } from './PostFeed';
import { useMutedPostBanners } from './useMutedPostBanners';
import { useUnblockedList } from './useUnblockedList';

const FILTER_OPTIONS: Option<Category | null>[] = [
  { value: null, label: 'All' },
  ...CATEGORY_OPTIONS,
];

const EMPTY_MESSAGES: Record<Category, string> = {
  general: 'Share something with your neighbors.',
  questions: 'Ask away. Someone in the building probably knows.',
  events: 'Planning something? Invite your neighbors.',
  recommendations: 'Know a good plumber or a great bakery? Pass it on.',
  safety: 'Seen something your neighbors should know about? Tell them here.',
};

function getEmptyState(category: Category | null): EmptyStateProps {
  if (!category) {
    return { icon: 'forum', title: 'No posts yet', message: 'Say hello to your neighbors.' };
  }
  return {
    icon: CATEGORY_APPEARANCE[category].icon,
    title: `Nothing in ${CATEGORY_LABELS[category]} yet`,
    message: EMPTY_MESSAGES[category],
  };
}

export function CommunityScreen() {
  const { navigate } = useNavigation();
  const [category, setCategory] = useState<Category | null>(null);
  const list = useUnblockedList(useLiveList(useMemberServices().community.watchPosts(category)));
  const openComposer = () => navigate('NewPost', { category: category ?? 'general' });
  const floatingAction = useFloatingAction(list, { label: 'New post', onPress: openComposer });
  useMutedPostBanners(category);

  return (
    <TabScreen floatingAction={floatingAction}>
      <ChipBar>
        <ChipOptions options={FILTER_OPTIONS} value={category} onChange={setCategory} />
      </ChipBar>
      <PostFeed
        key={category}
        list={list}
        empty={{
          ...getEmptyState(category),
          action: { label: 'New post', icon: 'add', onPress: openComposer },
        }}
      />
    </TabScreen>
  );
}
