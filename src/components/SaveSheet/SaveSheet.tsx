import Check from 'lucide-react-native/icons/check';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { colors } from '../../constants/theme';
import { selectLists, useListStore } from '../../store/listStore';
import { setRecentList, useRecentListStore } from '../../store/recentListStore';
import { selectTrickCount, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import { formatCount } from '../../utils/formatCount';
import { NewListDialog } from '../ListNameDialog/ListNameDialog';
import { Icon } from '../ui/Icon/Icon';
import { MenuRow } from '../ui/MenuRow/MenuRow';
import { VirtualizedSheet } from '../ui/Sheet/VirtualizedSheet';

interface ListOptionProps {
  list: PatternList;
  isCurrent: boolean;
  onPress: () => void;
}

function ListOption({ list, isCurrent, onPress }: ListOptionProps): ReactElement {
  const trickCount = useTrickStore(state => selectTrickCount(state, list.id));
  const detail = formatCount(trickCount, 'trick') + (isCurrent ? ' · current list' : '');
  return (
    <MenuRow
      icon={ListVideo}
      label={list.name}
      detail={detail}
      aria-label={`${list.name}, ${detail}`}
      trailing={isCurrent && <Icon icon={Check} color={colors.accent} />}
      onPress={onPress}
    />
  );
}

interface SaveSheetProps {
  title?: string;
  /** The list that already holds the trick. It is marked and comes first. */
  currentListId?: string;
  /** Called at most once each time the sheet opens, after `onClose`. */
  onSelectList: (listId: string) => void;
  onClose: () => void;
}

function OpenSaveSheet({
  title = 'Save to list',
  currentListId,
  onSelectList,
  onClose,
}: SaveSheetProps): ReactElement {
  const lists = useListStore(selectLists);
  const recentListId = useRecentListStore(state => state.recentListId);
  const [isNamingList, setIsNamingList] = useState(false);
  // The rows stay tappable while the sheet slides out.
  const isClosedRef = useRef(false);

  function closeSheet(): void {
    isClosedRef.current = true;
    onClose();
  }

  function selectList(listId: string): void {
    if (!isClosedRef.current) {
      closeSheet();
      setRecentList(listId);
      onSelectList(listId);
    }
  }

  const orderedLists = new Set([
    ...lists.filter(list => list.id === currentListId),
    ...lists.filter(list => list.id === recentListId),
    ...lists,
  ]);

  return (
    <>
      <VirtualizedSheet
        title={title}
        pinnedRow={
          <MenuRow
            icon={Plus}
            label="New list"
            aria-label="New list"
            detail={lists.length === 0 ? 'Start one with this trick' : undefined}
            color={colors.accent}
            onPress={() => setIsNamingList(true)}
          />
        }
        items={Array.from(orderedLists)}
        renderItem={({ item }) => (
          <ListOption
            list={item}
            isCurrent={item.id === currentListId}
            onPress={() => selectList(item.id)}
          />
        )}
        onClose={closeSheet}
      />
      {isNamingList && (
        <NewListDialog onCreate={selectList} onCancel={() => setIsNamingList(false)} />
      )}
    </>
  );
}

/** Asks for a list, existing or new, and offers the last used one first. The caller saves or moves the trick. */
export function SaveSheet({
  isOpen,
  ...sheetProps
}: SaveSheetProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSaveSheet {...sheetProps} /> : null;
}
