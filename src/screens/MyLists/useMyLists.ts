import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useItemMenu, type ItemMenu } from '../../hooks/useItemMenu';
import { selectLists, useListStore } from '../../store/listStore';
import type { PatternList } from '../../types/storedData';

interface MyListsModel {
  lists: readonly PatternList[];
  listMenu: ItemMenu<PatternList>;
  isNamingList: boolean;
  setIsNamingList: (isNamingList: boolean) => void;
  openList: (listId: string) => void;
  openGenerator: () => void;
}

export function useMyLists(): MyListsModel {
  const navigation = useNavigation();
  const lists = useListStore(selectLists);
  const listMenu = useItemMenu<PatternList>();
  const [isNamingList, setIsNamingList] = useState(false);
  const openList = useCallback(
    (listId: string) => navigation.navigate('List', { listId }),
    [navigation],
  );
  const openGenerator = (): void => navigation.navigate('Generator');
  return { lists, listMenu, isNamingList, setIsNamingList, openList, openGenerator };
}
