import { create } from 'zustand';

/** `anchorHeight` is the height of the focused screen's bottom panel, if it reports one. */
export const useToastAnchorStore = create<{ anchorHeight: number | undefined }>(() => ({
  anchorHeight: undefined,
}));
