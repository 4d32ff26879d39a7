import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { NewListDialog } from '../../components/ListNameDialog/ListNameDialog';
import { ListOptions } from '../../components/ListOptions/ListOptions';
import { Thumbnail } from '../../components/Thumbnail/Thumbnail';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import { PressableCard } from '../../components/ui/Card/Card';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { Entrance } from '../../components/ui/Entrance/Entrance';
import { TabHeader } from '../../components/ui/Header/Header';
import { IconBubble } from '../../components/ui/IconBubble/IconBubble';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { Screen } from '../../components/ui/Screen/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle/SectionTitle';
import { colors, sizes } from '../../constants/theme';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { TrickPattern } from '../../types/trick';
import { formatCount } from '../../utils/formatCount';
import { ListCard } from './ListCard';
import { styles } from './MyLists.style';
import { StorageNotice } from './StorageNotice';
import { useMyLists } from './useMyLists';

const ILLUSTRATION_PATTERN: TrickPattern = { siteswap: '531', handPreset: 'normal' };
const ILLUSTRATION_SIZE = 88;

function GeneratorCard({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <PressableCard aria-label="Generator" onPress={onPress} style={styles.generatorCard}>
      <IconBubble icon={WandSparkles} color={colors.info} />
      <View style={styles.texts}>
        <AppText variant="row">Generator</AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          Find new patterns
        </AppText>
      </View>
      <ChevronRight size={sizes.icon} color={colors.textSecondary} />
    </PressableCard>
  );
}

export function MyLists(): ReactElement {
  const { lists, listMenu, isNamingList, setIsNamingList, openList, openGenerator } = useMyLists();
  const paddingBottom = useBottomPadding();
  const hasLists = lists.length > 0;
  const startNaming = (): void => setIsNamingList(true);

  return (
    <Screen>
      <TabHeader
        title="My Lists"
        actions={hasLists && <IconButton icon={ListPlus} label="New list" onPress={startNaming} />}
      />
      <FlatList
        data={lists}
        keyExtractor={list => list.id}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={({ item, index }) => (
          <Entrance index={index} style={styles.item}>
            <ListCard list={item} onOpen={openList} onOpenMenu={listMenu.openMenu} />
          </Entrance>
        )}
        ListHeaderComponent={
          <>
            <StorageNotice />
            {hasLists && (
              <View style={styles.header}>
                <GeneratorCard onPress={openGenerator} />
                <SectionTitle title={formatCount(lists.length, 'list')} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<Thumbnail trick={ILLUSTRATION_PATTERN} size={ILLUSTRATION_SIZE} />}
            title="A place for your own tricks"
            message="Collect warm-ups, routines and patterns you have invented."
          >
            <Button icon={Plus} label="Create your first list" onPress={startNaming} />
            <Button
              icon={WandSparkles}
              label="Open the Generator"
              variant="secondary"
              onPress={openGenerator}
            />
          </EmptyState>
        }
      />
      {listMenu.item && (
        <ListOptions
          list={listMenu.item}
          canMoveToTop={listMenu.item.id !== lists[0]?.id}
          isOpen={listMenu.isOpen}
          onClose={listMenu.closeMenu}
        />
      )}
      {isNamingList && (
        <NewListDialog
          onCreate={() => setIsNamingList(false)}
          onCancel={() => setIsNamingList(false)}
        />
      )}
    </Screen>
  );
}
