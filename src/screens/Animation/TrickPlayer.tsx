import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PatternCanvas } from '../../components/canvas/PatternCanvas';
import { usePlayer } from '../../components/canvas/usePlayer';
import { StatusMessage } from '../../components/ui/StatusMessage/StatusMessage';
import { spacing } from '../../constants/theme';
import type { AnimatedTrick } from '../../engine/analyzeTrick';
import { useSettingsStore } from '../../store/settingsStore';
import type { Trick } from '../../store/trickLookup';
import type { TrickReference } from '../../types/trick';
import { isLightColor } from '../../utils/isLightColor';
import { HEADER_HEIGHT, MAX_FONT_SCALE, styles } from './Animation.style';
import { CanvasOverlay } from './CanvasOverlay';
import { LitNotation } from './LitNotation';
import { PlaybackControls } from './PlaybackControls';
import { TrickActions } from './TrickActions';
import { useWakeLock } from './useWakeLock';

/** Many lines of notation, or a warning, scroll within this share of the screen's height. */
const MAX_NOTATION_HEIGHT_FRACTION = 0.28;

interface TrickPlayerProps {
  reference: TrickReference;
  trick: Trick;
  animatedTrick: AnimatedTrick;
}

/** The canvas of a valid trick with its controls, which are below it or, in landscape, beside it. */
export function TrickPlayer(props: TrickPlayerProps): ReactElement {
  const { reference, trick, animatedTrick } = props;
  const navigation = useNavigation();
  const settings = useSettingsStore(state => state.settings);
  const player = usePlayer(animatedTrick.timeline, settings.defaultSpeed);
  const safeArea = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isLandscape = width > height;
  const [uncoveredArea, setUncoveredArea] = useState<LayoutRectangle>();
  useWakeLock(player.store);

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: isLightColor(settings.bgColor) ? 'dark' : 'light' });
  }, [navigation, settings.bgColor]);

  const canvasInsets = useMemo(
    () =>
      uncoveredArea && {
        top: uncoveredArea.y + HEADER_HEIGHT,
        left: uncoveredArea.x,
        right: width - uncoveredArea.x - uncoveredArea.width,
        bottom: height - uncoveredArea.y - uncoveredArea.height,
      },
    [uncoveredArea, width, height],
  );
  const safeAreaPadding = {
    paddingTop: safeArea.top,
    paddingLeft: safeArea.left,
    paddingRight: safeArea.right,
    paddingBottom: Math.max(safeArea.bottom, spacing.medium),
  };

  return (
    <View style={[styles.screen, { backgroundColor: settings.bgColor }]}>
      {canvasInsets && <PatternCanvas player={player} colors={settings} insets={canvasInsets} />}
      <View style={[styles.controls, isLandscape && styles.landscapeControls, safeAreaPadding]}>
        <View
          style={styles.uncoveredArea}
          onLayout={event => setUncoveredArea(event.nativeEvent.layout)}
        >
          <CanvasOverlay {...props} playerStore={player.store} />
        </View>
        <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
          <ScrollView
            style={[styles.notationArea, { maxHeight: height * MAX_NOTATION_HEIGHT_FRACTION }]}
            contentContainerStyle={styles.notationContent}
            persistentScrollbar
          >
            <LitNotation pattern={animatedTrick.pattern} player={player} />
            {animatedTrick.warnings.map(warning => (
              <StatusMessage
                key={warning}
                tone="info"
                message={warning}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              />
            ))}
          </ScrollView>
          <PlaybackControls player={player} />
          <TrickActions reference={reference} trick={trick} />
        </View>
      </View>
    </View>
  );
}
