import { create } from 'zustand';

/** The list that the user last saved to or chose to add a trick to. It is not stored. */
export const useRecentListStore = create<{ recentListId: string | undefined }>(() => ({
  recentListId: undefined,
}));

export function setRecentList(recentListId: string): void {
  useRecentListStore.setState({ recentListId });
}
