import { createStore, type StoreApi } from 'zustand';

/** What the member has looked at in this session. */
export interface ActivityState {
  /** The notification target on screen, for which no banner is shown. */
  viewedTargetId: string | null;
  /** The pushes whose news the visible screen shows itself, for which no banner is shown either. */
  mutedCollapseKeys: string[];
  /** Lets an opened announcement count as read before the server confirms it. */
  openedAnnouncementIds: string[];
}

export type ActivityStore = StoreApi<ActivityState>;

export function createActivityStore(): ActivityStore {
  return createStore<ActivityState>(() => ({
    viewedTargetId: null,
    mutedCollapseKeys: [],
    openedAnnouncementIds: [],
  }));
}
