import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Button } from '../../../components/ui/Button/Button';
import { Card } from '../../../components/ui/Card/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar/ProgressBar';
import { colors } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { blockSecondTap } from '../../../store/doubleTapStore';
import { useGeneratorPrefsStore } from '../../../store/generatorPrefsStore';
import { cancelSearch, useGeneratorStore, type SearchStatus } from '../../../store/generatorStore';
import { styles } from './SearchPanel.style';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

function formatSummary(status: SearchStatus, resultCount: number): string {
  switch (status) {
    case 'exhausted':
      if (resultCount === 0) {
        return 'None found';
      }
      return resultCount === 1 ? 'Only 1 found' : `All ${resultCount} found`;
    case 'limitReached':
      return `Stopped at ${resultCount}`;
    case 'cancelled':
      return `Cancelled at ${resultCount}`;
    default:
      return `${resultCount} found`;
  }
}

/** Rounds down, so that only a complete search shows 100%. */
function formatProgress(progress: number): string {
  const percentage = Math.floor(progress * 100);
  return `${percentage === 0 ? '<1' : percentage}% searched`;
}

/** A second tap would press Generate, which discards the partial results. */
function handleCancel(): void {
  blockSecondTap();
  cancelSearch();
}

interface SearchPanelProps {
  canGenerate: boolean;
  onGenerate: () => void;
}

/**
 * The Generate button, beside the state of the last search when there is one to show. The button
 * stays mounted as it changes to Cancel, so that it keeps a screen reader's focus.
 */
export function SearchPanel({ canGenerate, onGenerate }: SearchPanelProps): ReactElement {
  const { status, results, progress, searchedPrefs } = useGeneratorStore();
  const isOutdated = useGeneratorPrefsStore(state => !shallow(state.generatorPrefs, searchedPrefs));
  const { fontScale } = useWindowDimensions();
  const isRunning = status === 'running';
  const summary = formatSummary(status, results.length);
  const hasStatus = status !== 'idle' && (status !== 'exhausted' || results.length > 0);
  const isStacked = fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  useAnnouncement(isRunning || status === 'idle' ? undefined : summary);

  return (
    <Card
      collapsable={false}
      style={hasStatus ? [styles.card, !isStacked && styles.row] : styles.cardWithoutStatus}
    >
      {hasStatus && (
        <View style={[styles.status, !isStacked && styles.statusInRow]}>
          <View style={styles.texts}>
            <AppText variant="row" style={styles.text} aria-live={isRunning ? 'off' : 'polite'}>
              {summary}
            </AppText>
            <AppText
              variant="detail"
              color={isOutdated ? colors.accent : colors.textSecondary}
              style={styles.text}
            >
              {isOutdated ? 'Settings changed' : formatProgress(progress)}
            </AppText>
          </View>
          <ProgressBar label="Search progress" progress={progress} />
        </View>
      )}
      <Button
        {...(isRunning
          ? { label: 'Cancel', variant: 'secondary', onPress: handleCancel }
          : { label: 'Generate', disabled: !canGenerate, onPress: onGenerate })}
        icon={hasStatus ? undefined : Sparkles}
        isCompact={hasStatus}
        style={styles.button}
      />
    </Card>
  );
}
