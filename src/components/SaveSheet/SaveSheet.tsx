import Check from 'lucide-react-native/icons/check';
import ListVideo from 'lucide-react-native/icons/list-video';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { colors, sizes } from '../../constants/theme';
import { selectLists, useListStore } from '../../store/listStore';
import { selectTrickCount, useTrickStore } from '../../store/trickStore';
import type { PatternList } from '../../types/storedData';
import { formatCount } from '../../utils/formatCount';
import { NewListDialog } from '../ListNameDialog/ListNameDialog';
import { MenuRow } from '../ui/MenuRow/MenuRow';
import { Sheet } from '../ui/Sheet/Sheet';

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
      trailing={isCurrent && <Check size={sizes.icon} color={colors.accent} />}
      onPress={onPress}
    />
  );
}

interface SaveSheetProps {
  isOpen: boolean;
  title?: string;
  /** The list that already holds the trick. It is marked and comes first. */
  currentListId?: string;
  /** Called at most once each time the sheet opens, after `onClose`. */
  onSelectList: (listId: string) => void;
  onClose: () => void;
}

/** Asks for a list, existing or new. The caller saves or moves the trick. */
export function SaveSheet({
  isOpen,
  title = 'Save to list',
  currentListId,
  onSelectList,
  onClose,
}: SaveSheetProps): ReactElement {
  const lists = useListStore(selectLists);
  const [isNamingList, setIsNamingList] = useState(false);
  // The rows stay tappable while the sheet slides out.
  const canSelectRef = useRef(false);

  useEffect(() => {
    canSelectRef.current = isOpen;
  }, [isOpen]);

  function selectList(listId: string): void {
    setIsNamingList(false);
    if (canSelectRef.current) {
      canSelectRef.current = false;
      onClose();
      onSelectList(listId);
    }
  }

  const orderedLists = [
    ...lists.filter(list => list.id === currentListId),
    ...lists.filter(list => list.id !== currentListId),
  ];

  return (
    <>
      <Sheet isOpen={isOpen} title={title} onClose={onClose}>
        <MenuRow
          icon={Plus}
          label="New list"
          color={colors.accent}
          onPress={() => setIsNamingList(canSelectRef.current)}
        />
        {orderedLists.map(list => (
          <ListOption
            key={list.id}
            list={list}
            isCurrent={list.id === currentListId}
            onPress={() => selectList(list.id)}
          />
        ))}
      </Sheet>
      {isNamingList && (
        <NewListDialog onCreate={selectList} onCancel={() => setIsNamingList(false)} />
      )}
    </>
  );
}
