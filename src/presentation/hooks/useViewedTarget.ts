import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMemberSession } from '../providers/contexts';
import { useIsForeground } from './useIsForeground';
import { useLiveList } from './useLiveList';

/** While the screen is visible, marks its target's notifications read and mutes their banners. */
export function useViewedTarget(targetId: string): void {
  const { services, activity } = useMemberSession();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const { rows } = useLiveList(services.notifications.watchUnread());

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    activity.setState({ viewedTargetId: targetId });
    return () => {
      if (activity.getState().viewedTargetId === targetId) {
        activity.setState({ viewedTargetId: null });
      }
    };
  }, [activity, targetId, isVisible]);

  useEffect(() => {
    const unreadIds = rows.filter(row => row.targetId === targetId).map(row => row.id);
    if (isVisible && unreadIds.length > 0) {
      // A failure leaves them unread, which the next visit corrects.
      services.notifications.markRead(unreadIds).catch(() => {});
    }
  }, [services, rows, targetId, isVisible]);
}
