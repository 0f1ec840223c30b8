import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { NotificationTargetType } from '../../domain/notification';
import { useSheet } from '../providers/SheetProvider';
import { useMember } from './useAccount';

interface Target {
  targetType: string;
  targetId: string;
}

/** Opens what a notification or a push points to. An unknown type opens Notifications. */
export function useOpenTarget(): (target: Target) => void {
  const { navigate } = useNavigation();
  const { closeSheet } = useSheet();
  const { isManager } = useMember();

  return useCallback(
    ({ targetType, targetId }) => {
      const openManagement = (section: 'applicants' | 'reports') =>
        isManager ? navigate('Management', { section }) : navigate('Notifications');
      const openers: Record<NotificationTargetType, () => void> = {
        announcement: () => navigate('AnnouncementDetail', { announcementId: targetId }),
        post: () => navigate('PostDetail', { postId: targetId }),
        conversation: () => navigate('Conversation', { conversationId: targetId }),
        request: () => navigate('RequestDetail', { requestId: targetId }),
        knownIssue: () => navigate('KnownIssueDetail', { knownIssueId: targetId }),
        applicants: () => openManagement('applicants'),
        reports: () => openManagement('reports'),
      };
      closeSheet();
      if (targetType in openers) {
        openers[targetType as NotificationTargetType]();
      } else {
        navigate('Notifications');
      }
    },
    [navigate, closeSheet, isManager],
  );
}
