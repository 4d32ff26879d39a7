import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { useListStore } from '../../store/listStore';
import { selectListTricks, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import type { StoredTrick } from '../../types/trick';

interface ListContent {
  /** Undefined only if the list was deleted before the screen opened. */
  list: PatternList | undefined;
  tricks: readonly StoredTrick[];
}

/** When the list is deleted, closes the screen and keeps its last content for the transition. */
export function useList(listId: string): ListContent {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const list = useListStore(({ listsById }) => listsById.get(listId));
  const tricks = useTrickStore(state => selectListTricks(state, listId));
  const [content, setContent] = useState<ListContent>({ list, tricks });
  if (list && (list !== content.list || tricks !== content.tricks)) {
    setContent({ list, tricks });
  }

  // Deferred, so that deleting the tricks and unmounting their rows are separate tasks.
  const isDeleted = useDeferredValue(list === undefined);
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return content;
}
