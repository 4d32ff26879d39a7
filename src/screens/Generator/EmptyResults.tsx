import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/Thumbnail/Thumbnail';
import { Button } from '../../components/ui/Button/Button';
import { EmptyState } from '../../components/ui/EmptyState/EmptyState';
import { updateGeneratorPrefs } from '../../store/generatorPrefsStore';
import { useGeneratorStore } from '../../store/generatorStore';
import type { TrickPattern } from '../../types/trick';

const ILLUSTRATION_PATTERN: TrickPattern = { siteswap: '7531', handPreset: 'normal' };
const ILLUSTRATION_SIZE = 88;

export function EmptyResults({ onGenerate }: { onGenerate: () => void }): ReactElement | null {
  const status = useGeneratorStore(state => state.status);
  const hasResults = useGeneratorStore(state => state.results.length > 0);
  const cause = useGeneratorStore(state => state.cause);

  // The list is still empty while its first rows render.
  if (status === 'running' || hasResults) {
    return null;
  }
  if (status === 'idle') {
    return (
      <EmptyState
        illustration={<Thumbnail trick={ILLUSTRATION_PATTERN} size={ILLUSTRATION_SIZE} />}
        title="Find your next pattern"
        message="Generate lists every siteswap that fits, lowest throws first."
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing found yet"
        message="The search stopped early. Generate again to let it finish."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No patterns match these settings."
      message={cause?.message ?? 'Try a higher throw, another period or fewer restrictions.'}
    >
      {cause && (
        <Button
          label={cause.fixLabel}
          variant="secondary"
          onPress={() => {
            updateGeneratorPrefs(cause.fix);
            onGenerate();
          }}
        />
      )}
    </EmptyState>
  );
}
