import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { MenuRow } from '../../components/ui/MenuRow/MenuRow';
import { Sheet } from '../../components/ui/Sheet/Sheet';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { setRecentList } from '../../store/recentListStore';

interface AddTrickSheetProps {
  /** The list that the save sheet then offers first. */
  listId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddTrickSheet({ listId, isOpen, onClose }: AddTrickSheetProps): ReactElement {
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const sources = [
    {
      icon: Pencil,
      label: 'Write a siteswap',
      detail: 'Type or paste it in the Editor',
      openSource: () => openEditor(),
    },
    {
      icon: LibraryBig,
      label: 'Browse the Library',
      detail: 'Open a trick and tap Save to list',
      openSource: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
    },
    {
      icon: WandSparkles,
      label: 'Generate patterns',
      detail: 'Search by props, height and period',
      openSource: () => navigation.navigate('Generator'),
    },
  ];

  return (
    <Sheet isOpen={isOpen} title="Add a trick" onClose={onClose}>
      {sources.map(({ openSource, ...rowProps }) => (
        <MenuRow
          key={rowProps.label}
          {...rowProps}
          onPress={() => {
            onClose();
            setRecentList(listId);
            openSource();
          }}
        />
      ))}
    </Sheet>
  );
}
