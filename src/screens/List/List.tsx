import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ListOptions } from '../../components/ListOptions/ListOptions';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { RootScreenProps } from '../../navigation/routes';
import { reorderTrick } from '../../store/trickActions';
import { formatCount } from '../../utils/formatCount';
import { AddTrickSheet } from './AddTrickSheet';
import { getRowHeight, styles } from './List.style';
import { ListTrickRow } from './ListTrickRow';
import { ReorderableList } from './ReorderableList/ReorderableList';
import { TrickOptions } from './TrickOptions';
import { useList } from './useList';

export function List({ route }: RootScreenProps<'List'>): ReactElement {
  const { list, tricks, trickMenu, sheet, setSheet, openTrick } = useList(route.params.listId);
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  if (!list) {
    return <Screen>{null}</Screen>;
  }

  const isReorderable = tricks.length > 1;
  const closeSheet = (): void => setSheet(undefined);
  const addButton = <Button icon={Plus} label="Add a trick" onPress={() => setSheet('addTrick')} />;

  return (
    <Screen>
      <StackHeader
        title={list.name}
        subtitle={formatCount(tricks.length, 'trick')}
        action={
          <IconButton
            icon={Ellipsis}
            label="List options"
            onPress={() => setSheet('listOptions')}
          />
        }
      />
      {tricks.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, { paddingBottom }]}>
          <EmptyState
            icon={ListVideo}
            title="Nothing in this list yet"
            message="Write your own siteswap, or save one from the Library or the Generator."
          >
            {addButton}
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <ReorderableList
            items={tricks}
            rowHeight={getRowHeight(fontScale)}
            initialItemId={route.params.savedTrickId}
            hasHandles={isReorderable}
            onReorder={(trick, toIndex) => reorderTrick(trick.id, toIndex)}
            renderItem={({ item, index }) => (
              <Entrance index={index} style={styles.row}>
                <ListTrickRow
                  trick={item}
                  isReorderable={isReorderable}
                  onOpen={openTrick}
                  onOpenMenu={trickMenu.openMenu}
                />
              </Entrance>
            )}
          />
          <View style={[styles.bottomBar, { paddingBottom }]}>{addButton}</View>
        </>
      )}
      <ListOptions list={list} isOpen={sheet === 'listOptions'} onClose={closeSheet} />
      <AddTrickSheet isOpen={sheet === 'addTrick'} onClose={closeSheet} />
      {trickMenu.item && (
        <TrickOptions
          trick={trickMenu.item}
          canMoveUp={trickMenu.item.sortIndex > tricks[0]?.sortIndex}
          canMoveDown={trickMenu.item.sortIndex < tricks[tricks.length - 1]?.sortIndex}
          isOpen={trickMenu.isOpen}
          onClose={trickMenu.closeMenu}
        />
      )}
    </Screen>
  );
}
