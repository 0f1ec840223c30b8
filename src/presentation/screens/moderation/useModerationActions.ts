import { REPORT_TARGET_NOUNS, type ContentReference } from '../../../domain/report';
import type { SheetAction } from '../../components/sheets/ActionList';
import { useToast } from '../../hooks/useToast';
import { useMemberSession } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { getHideConfirmation, getHideLabel } from './hideWording';
import { useBlockAction } from './useBlockAction';
import { useOpenReportForm } from './useOpenReportForm';

export interface ModerationTarget extends ContentReference {
  authorId: string;
  isHidden: boolean;
  isRemoved: boolean;
}

interface ModerationActions {
  /** Report and Block, and for a manager also Hide and Restore. None for the member's own content. */
  getContentActions(target: ModerationTarget): SheetAction[];
}

export function useModerationActions(): ModerationActions {
  const { member, services, residents } = useMemberSession();
  const { confirmAction } = useSheet();
  const showToast = useToast();
  const getBlockAction = useBlockAction();
  const openReportForm = useOpenReportForm();

  function confirmHide(target: ModerationTarget): void {
    confirmAction({
      ...getHideConfirmation(target.targetType, target.isHidden),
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

  /** Staff and former residents are not neighbors. */
  function canBlock(userId: string): boolean {
    const profile = residents.getState().profiles[userId];
    return profile !== null && profile?.role !== 'manager';
  }

  function getContentActions(target: ModerationTarget): SheetAction[] {
    const { targetType, targetId, authorId, isHidden, isRemoved } = target;
    const isManager = member.role === 'manager';
    const actions: SheetAction[] = [];
    if (authorId === member.userId) {
      return actions;
    }
    if (!isHidden) {
      const onPress = () => openReportForm({ targetType, targetId, messageIds: [] });
      actions.push({ label: 'Report', icon: 'outlined-flag', onPress });
    }
    if (isManager && isHidden) {
      actions.push({ label: 'Restore', icon: 'visibility', onPress: () => confirmRestore(target) });
    }
    if (isManager && !isRemoved) {
      const onPress = () => confirmHide(target);
      const label = getHideLabel(isHidden);
      actions.push({ label, icon: 'visibility-off', isDestructive: true, onPress });
    }
    if (canBlock(authorId)) {
      actions.push(getBlockAction(authorId));
    }
    return actions;
  }

  return { getContentActions };
}
