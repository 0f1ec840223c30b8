import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { CATEGORIES, type Category } from '../../../domain/category';
import { getPostCollapseKey } from '../../../domain/post';
import { useMemberSession } from '../../providers/contexts';

/** While the feed is visible, its pill announces the new posts of `category`, or of all for null. */
export function useMutedPostBanners(category: Category | null): void {
  const { activity } = useMemberSession();
  useFocusEffect(
    useCallback(() => {
      const categories = category ? [category] : CATEGORIES;
      activity.setState({ mutedCollapseKeys: categories.map(getPostCollapseKey) });
      return () => activity.setState({ mutedCollapseKeys: [] });
    }, [activity, category]),
  );
}
