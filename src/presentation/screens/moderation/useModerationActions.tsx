import { useMemo } from 'react';
import {
  REPORT_TARGET_NOUNS,
  type ContentReference,
  type ReportTarget,
} from '../../../domain/report';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useToast } from '../../hooks/useToast';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { getHideConfirmation } from './getHideConfirmation';
import { ReportForm } from './ReportForm';
import { useBlockAction } from './useBlockAction';

export interface ModerationTarget extends ContentReference {
  authorId: string;
  isHidden: boolean;
}

interface ModerationActions {
  /** Report and Block for a neighbor's content, and Hide or Restore for a manager. None for one's own. */
  getContentActions(target: ModerationTarget): SheetAction[];
  /** Block or Unblock, whichever applies. */
  getBlockAction(userId: string): SheetAction;
  /** Asks for the reason, then reports the other participant with the chosen messages. */
  reportConversation(conversationId: string, messageIds: string[]): void;
}

export function useModerationActions(): ModerationActions {
  const { member, services, residents } = useMemberSession();
  const { openSheet, confirmAction } = useSheet();
  const showToast = useToast();
  const getBlockAction = useBlockAction();

  return useMemo(() => {
    function openReportForm(target: ReportTarget): void {
      const noun = REPORT_TARGET_NOUNS[target.targetType];
      openSheet(`Report this ${noun}`, <ReportForm target={target} />);
    }

    function confirmHide(target: ContentReference): void {
      confirmAction({
        ...getHideConfirmation(target.targetType),
        onConfirm: async () => {
          await services.moderation.setContentHidden(target, true);
          showToast('Hidden from neighbors');
        },
      });
    }

    function confirmRestore(target: ContentReference): void {
      confirmAction({
        title: `Restore this ${REPORT_TARGET_NOUNS[target.targetType]}?`,
        message: 'Neighbors will see it again, and any open reports on it are dismissed.',
        confirmLabel: 'Show again',
        onConfirm: async () => {
          await services.moderation.setContentHidden(target, false);
          showToast('Visible to neighbors again');
        },
      });
    }

    /** Is empty for staff and for a former resident, who are not neighbors. */
    function listBlockActions(authorId: string): SheetAction[] {
      const profile = residents.getState().profiles[authorId];
      return profile === null || profile?.role === 'manager' ? [] : [getBlockAction(authorId)];
    }

    function getContentActions({ authorId, isHidden, ...target }: ModerationTarget): SheetAction[] {
      if (authorId === member.userId) {
        return [];
      }
      const blockActions = listBlockActions(authorId);
      if (isHidden) {
        return [
          { label: 'Restore', icon: 'visibility', onPress: () => confirmRestore(target) },
          ...blockActions,
        ];
      }
      const report: SheetAction = {
        label: 'Report',
        icon: 'outlined-flag',
        onPress: () => openReportForm({ ...target, messageIds: [] }),
      };
      const hide: SheetAction = {
        label: 'Hide',
        icon: 'visibility-off',
        isDestructive: true,
        onPress: () => confirmHide(target),
      };
      return member.role === 'manager'
        ? [report, hide, ...blockActions]
        : [report, ...blockActions];
    }

    return {
      getContentActions,
      getBlockAction,
      reportConversation: (targetId, messageIds) =>
        openReportForm({ targetType: 'conversation', targetId, messageIds }),
    };
  }, [member, services, residents, openSheet, confirmAction, showToast, getBlockAction]);
}
