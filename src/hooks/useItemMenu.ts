import { useCallback, useState } from 'react';

interface ItemMenu<Item> {
  /** The item last opened. It stays set after closing, for the exit animation and the dialogs. */
  item: Item | undefined;
  isOpen: boolean;
  openMenu: (item: Item) => void;
  closeMenu: () => void;
}

/** The state of one menu that serves every row of a list. */
export function useItemMenu<Item>(): ItemMenu<Item> {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = useCallback((openedItem: Item) => {
    setItem(openedItem);
    setIsOpen(true);
  }, []);
  return { item, isOpen, openMenu, closeMenu: () => setIsOpen(false) };
}
