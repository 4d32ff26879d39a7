import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { TrickRow } from '../../components/TrickRow/TrickRow';
import { IconButton } from '../../components/ui/IconButton/IconButton';
import { colors } from '../../constants/theme';
import type { StoredTrick } from '../../types/trick';
import { styles } from './List.style';
import { shiftTrick } from './shiftTrick';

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

const MemoizedRow = memo(function MemoizedRowContent({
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
        shiftTrick(trick, nativeEvent.actionName === 'moveUp' ? -1 : 1)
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

/** A drop replaces the record of every row that it shifts, so rows update in the background. */
export function ListTrickRow({ trick, ...rowProps }: ListTrickRowProps): ReactElement {
  return <MemoizedRow trick={useDeferredValue(trick)} {...rowProps} />;
}
