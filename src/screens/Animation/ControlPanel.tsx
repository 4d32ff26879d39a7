import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Player } from '../../components/canvas/usePlayer';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { maxFontScales } from '../../constants/theme';
import { styles } from './Animation.style';
import { HighlightedNotation } from './HighlightedNotation';
import { PlaybackControls } from './PlaybackControls';
import { PracticeStepBar } from './PracticeStepBar';
import { TrickActions } from './TrickActions';
import type { PlayedTrick } from './types';

/** In portrait, many lines of notation, or a warning, scroll within this share of the screen's height. */
const MAX_NOTATION_HEIGHT_FRACTION = 0.21;

interface ControlPanelProps extends PlayedTrick {
  player: Player;
  isLandscape: boolean;
}

export const ControlPanel = memo(function ControlPanelContent(
  props: ControlPanelProps,
): ReactElement {
  const { reference, trick, animatedTrick, practiceStep, player, isLandscape } = props;
  const maxHeight = useSafeAreaFrame().height * MAX_NOTATION_HEIGHT_FRACTION;
  // In landscape the panel is too short for both the step bar and the actions.
  const hasActions = !(isLandscape && practiceStep);
  return (
    <View
      style={[
        styles.panel,
        isLandscape && styles.landscapePanel,
        !hasActions && styles.panelWithoutActions,
      ]}
    >
      {practiceStep && <PracticeStepBar {...practiceStep} />}
      <ScrollView
        style={[styles.notationArea, !isLandscape && { maxHeight }]}
        contentContainerStyle={styles.notationContent}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        <HighlightedNotation pattern={animatedTrick.pattern} player={player} />
        {animatedTrick.warnings.map(warning => (
          <StatusMessage
            key={warning}
            tone="info"
            message={warning}
            maxFontSizeMultiplier={maxFontScales.compact}
          />
        ))}
      </ScrollView>
      <PlaybackControls player={player} />
      {hasActions && <TrickActions reference={reference} trick={trick} />}
    </View>
  );
});
