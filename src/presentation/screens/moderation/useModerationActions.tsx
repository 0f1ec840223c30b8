import type { SheetAction } from '../../components/sheets/ActionList';

export interface ModerationTarget {
  targetType: 'post' | 'reply' | 'listing' | 'lostfound';
  targetId: string;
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
  return {
    getContentActions: () => [],
    getBlockAction: () => ({ label: 'Block', icon: 'block', onPress: () => {} }),
    reportConversation: () => {},
  };
}
