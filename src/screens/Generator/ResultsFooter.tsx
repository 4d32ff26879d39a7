import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText/AppText';
import { colors } from '../../constants/theme';
import { NUMBER_FIELD_RANGES } from '../../engine/generator/resolveSettings';
import { useGeneratorStore } from '../../store/generatorStore';
import { styles } from './Generator.style';

/** Says how to find the patterns that the limit excluded. */
export function ResultsFooter(): ReactNode {
  const isLimitReached = useGeneratorStore(state => state.status === 'limitReached');
  const canRaiseLimit = useGeneratorStore(
    state => state.results.length < NUMBER_FIELD_RANGES.limit.max,
  );
  return (
    isLimitReached && (
      <AppText variant="detail" color={colors.textSecondary} style={styles.footer}>
        {`There are more patterns. ${canRaiseLimit ? 'Raise the limit' : 'Leave out some heights'} to see others.`}
      </AppText>
    )
  );
}
