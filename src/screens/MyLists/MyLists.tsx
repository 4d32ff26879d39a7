import { useCallback, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { NewListDialog } from '../../components/ListNameDialog/ListNameDialog';
import { ListOptions } from '../../components/ListOptions/ListOptions';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { TabHeader } from '../../components/ui/Header/Header';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useItemMenu } from '../../hooks/useItemMenu';
import { moveListToTop } from '../../store/listStore';
import type { PatternList } from '../../types/storedData';
import { ListCard } from './ListCard';
import { ListsHeader } from './ListsHeader';
import { styles } from './MyLists.style';
import { NoLists } from './NoLists';
import { StorageNotice } from './StorageNotice';
import { useMyLists } from './useMyLists';

export function MyLists(): ReactElement {
  const { lists, isNamingList, setIsNamingList, finishNaming, openList, openGenerator } =
    useMyLists();
  const { item: menuList, isOpen: isMenuOpen, openMenu, closeMenu } = useItemMenu<PatternList>();
  const scrollRef = useRef<FlatList<PatternList>>(null);
  const paddingBottom = useBottomPadding();
  const actions = { onCreateList: () => setIsNamingList(true), onOpenGenerator: openGenerator };

  const renderList = useCallback<ListRenderItem<PatternList>>(
    ({ item, index }) => (
      <Entrance index={index} style={styles.item}>
        <ListCard list={item} onOpen={openList} onOpenMenu={openMenu} />
      </Entrance>
    ),
    [openList, openMenu],
  );

  function moveToTop(listId: string): void {
    moveListToTop(listId);
    scrollRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <TabHeader title="My Lists" />
      <FlatList
        ref={scrollRef}
        data={lists}
        renderItem={renderList}
        strictMode
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <>
            <StorageNotice />
            {lists.length > 0 && <ListsHeader listCount={lists.length} {...actions} />}
          </>
        }
        ListEmptyComponent={<NoLists {...actions} />}
      />
      {menuList && (
        <ListOptions
          list={menuList}
          isOpen={isMenuOpen}
          onClose={closeMenu}
          onMoveToTop={menuList.id === lists.at(0)?.id ? undefined : moveToTop}
        />
      )}
      {isNamingList && (
        <NewListDialog onCreate={finishNaming} onCancel={() => setIsNamingList(false)} />
      )}
    </Screen>
  );
}
