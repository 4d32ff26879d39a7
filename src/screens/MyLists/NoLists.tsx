import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/Thumbnail/Thumbnail';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import type { TrickPattern } from '../../types/trick';

const ILLUSTRATION_PATTERN: TrickPattern = { siteswap: '531', handPreset: 'normal' };
const ILLUSTRATION_SIZE = 88;

interface NoListsProps {
  onCreateList: () => void;
  onOpenGenerator: () => void;
}

export function NoLists({ onCreateList, onOpenGenerator }: NoListsProps): ReactElement {
  return (
    <EmptyState
      illustration={<Thumbnail trick={ILLUSTRATION_PATTERN} size={ILLUSTRATION_SIZE} />}
      title="A place for your own tricks"
      message="Collect warm-ups, routines and patterns you have invented."
    >
      <Button icon={Plus} label="Create your first list" onPress={onCreateList} />
      <Button
        icon={WandSparkles}
        label="Open the Generator"
        variant="secondary"
        onPress={onOpenGenerator}
      />
    </EmptyState>
  );
}
