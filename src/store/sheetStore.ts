import { create } from 'zustand';

export const useSheetStore = create(() => ({ visibleSheetCount: 0 }));

/** Counts a sheet as visible until the returned function is called. */
export function registerVisibleSheet(): () => void {
  const changeCount = (change: number): void =>
    useSheetStore.setState(state => ({ visibleSheetCount: state.visibleSheetCount + change }));
  changeCount(1);
  return () => changeCount(-1);
}
