import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useItemMenu, type ItemMenu } from '../../hooks/useItemMenu';
import { useListStore } from '../../store/listStore';
import { selectListTricks, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import type { StoredTrick } from '../../types/trick';

type ListSheet = 'listOptions' | 'addTrick' | undefined;

interface ListModel {
  /** Undefined while the screen of a deleted list closes. */
  list: PatternList | undefined;
  tricks: readonly StoredTrick[];
  trickMenu: ItemMenu<StoredTrick>;
  sheet: ListSheet;
  setSheet: (sheet: ListSheet) => void;
  openTrick: (trick: StoredTrick) => void;
}

export function useList(listId: string): ListModel {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const list = useListStore(({ listsById }) => listsById.get(listId));
  const tricks = useTrickStore(state => selectListTricks(state, listId));
  const trickMenu = useItemMenu<StoredTrick>();
  const [sheet, setSheet] = useState<ListSheet>();

  useEffect(() => {
    if (!list && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, list, navigation]);

  const openTrick = useCallback(
    (trick: StoredTrick) => navigation.navigate('Animation', { trickId: trick.id }),
    [navigation],
  );

  return { list, tricks, trickMenu, sheet, setSheet, openTrick };
}
