import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getList, selectLists, useListStore } from '../../store/listStore';
import type { PatternList } from '../../types/storedData';
import { showToast } from '../../utils/showToast';

interface MyListsModel {
  lists: readonly PatternList[];
  isNamingList: boolean;
  setIsNamingList: (isNamingList: boolean) => void;
  finishNaming: (createdListId: string) => void;
  openList: (listId: string) => void;
  openGenerator: () => void;
}

export function useMyLists(): MyListsModel {
  const navigation = useNavigation();
  const lists = useListStore(selectLists);
  const [isNamingList, setIsNamingList] = useState(false);
  const openList = useCallback(
    (listId: string) => navigation.navigate('List', { listId }),
    [navigation],
  );
  const openGenerator = (): void => navigation.navigate('Generator');

  function finishNaming(createdListId: string): void {
    setIsNamingList(false);
    // A new list goes last, where it may be out of view.
    if (lists.length > 0) {
      showToast({
        tone: 'success',
        message: `Created “${getList(createdListId)?.name}”.`,
        action: { label: 'Open', onPress: () => openList(createdListId) },
      });
    }
  }

  return { lists, isNamingList, setIsNamingList, finishNaming, openList, openGenerator };
}
