import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ListOptions } from '../../components/ListOptions/ListOptions';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { StackHeader } from '../../components/ui/Header/Header';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useItemMenu } from '../../hooks/useItemMenu';
import type { RootScreenProps } from '../../navigation/routes';
import type { StoredTrick } from '../../types/trick';
import { formatCount } from '../../utils/formatCount';
import { AddTrickSheet } from './AddTrickSheet';
import { styles } from './List.style';
import { TrickList } from './TrickList';
import { TrickOptions } from './TrickOptions';
import { useList } from './useList';

export function List({ route }: RootScreenProps<'List'>): ReactElement {
  const { listId, savedTrickId } = route.params;
  const { list, tricks } = useList(listId);
  const trickMenu = useItemMenu<StoredTrick>();
  const [sheet, setSheet] = useState<'listOptions' | 'addTrick'>();
  const paddingBottom = useBottomPadding();
  if (!list) {
    return <Screen>{null}</Screen>;
  }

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
          <TrickList tricks={tricks} savedTrickId={savedTrickId} onOpenMenu={trickMenu.openMenu} />
          <View style={[styles.bottomBar, { paddingBottom }]}>{addButton}</View>
        </>
      )}
      <ListOptions list={list} isOpen={sheet === 'listOptions'} onClose={closeSheet} />
      <AddTrickSheet listId={listId} isOpen={sheet === 'addTrick'} onClose={closeSheet} />
      {trickMenu.item && (
        <TrickOptions
          trick={trickMenu.item}
          canMoveUp={trickMenu.item.id !== tricks.at(0)?.id}
          canMoveDown={trickMenu.item.id !== tricks.at(-1)?.id}
          isOpen={trickMenu.isOpen}
          onClose={trickMenu.closeMenu}
        />
      )}
    </Screen>
  );
}
