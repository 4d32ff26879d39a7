import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PatternCanvas } from '../../components/canvas/PatternCanvas';
import { usePlayer } from '../../components/canvas/usePlayer';
import { spacing } from '../../constants/theme';
import { useToastAnchor } from '../../hooks/useToastAnchor';
import { useSettingsStore } from '../../store/settingsStore';
import { isLightColor } from '../../utils/isLightColor';
import { HEADER_HEIGHT, styles } from './Animation.style';
import { CanvasOverlay } from './CanvasOverlay';
import { ControlPanel } from './ControlPanel';
import { GestureHint } from './GestureHint';
import type { PlayedTrick } from './types';
import { useWakeLock } from './useWakeLock';

/** The canvas of a valid trick with its controls, which are below it or, in landscape, beside it. */
export function TrickPlayer(props: PlayedTrick): ReactElement {
  const navigation = useNavigation();
  const settings = useSettingsStore(state => state.settings);
  const player = usePlayer(props.animatedTrick.timeline, settings.defaultSpeed);
  const safeArea = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isLandscape = width > height;
  const [uncoveredArea, setUncoveredArea] = useState<LayoutRectangle>();
  const [hintHeight, setHintHeight] = useState(0);
  const coveredHeight = height - (uncoveredArea ? uncoveredArea.y + uncoveredArea.height : 0);
  useWakeLock(player.store);
  useToastAnchor(uncoveredArea && coveredHeight);

  useLayoutEffect(() => {
    // Setting an option renders the navigator again, so the default style is left as it is.
    if (isLightColor(settings.bgColor)) {
      navigation.setOptions({ statusBarStyle: 'dark' });
    }
  }, [navigation, settings.bgColor]);

  const canvasInsets = useMemo(
    () =>
      uncoveredArea && {
        top: uncoveredArea.y + HEADER_HEIGHT,
        left: uncoveredArea.x,
        right: width - uncoveredArea.x - uncoveredArea.width,
        bottom: coveredHeight + hintHeight,
      },
    [uncoveredArea, width, coveredHeight, hintHeight],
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
          <GestureHint playerStore={player.store} onHeightChange={setHintHeight} />
        </View>
        <ControlPanel {...props} player={player} isLandscape={isLandscape} />
      </View>
    </View>
  );
}
