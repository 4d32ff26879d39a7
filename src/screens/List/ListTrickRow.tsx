import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { TrickRow } from '../../components/TrickRow/TrickRow';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { colors } from '../../constants/theme';
import type { StoredTrick } from '../../types/trick';
import { styles } from './List.style';
import { stepTrick } from './stepTrick';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ListTrickRowProps {
  trick: StoredTrick;
  isReorderable: boolean;
  onOpen: (trick: StoredTrick) => void;
  onOpenMenu: (trick: StoredTrick) => void;
}

export const ListTrickRow = memo(function ListTrickRowContent({
  trick,
  isReorderable,
  onOpen,
  onOpenMenu,
}: ListTrickRowProps): ReactElement {
  return (
    <TrickRow
      trick={trick}
      style={[styles.row, isReorderable && styles.rowWithHandle]}
      accessibilityActions={isReorderable ? ACCESSIBILITY_ACTIONS : undefined}
      onAccessibilityAction={({ nativeEvent }) =>
        stepTrick(trick, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={() => onOpen(trick)}
      onLongPress={() => onOpenMenu(trick)}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={`Options for ${trick.name}`}
          variant="plain"
          color={colors.textSecondary}
          onPress={() => onOpenMenu(trick)}
        />
      }
    />
  );
});
