import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Insets } from '../../engine/scene/framing';
import type { Size } from '../../engine/scene/geometry';
import type { Palette, SceneColors } from '../../engine/scene/palette';
import { JUGGLER_BADGE_SIZE, styles } from './canvas.style';
import { JugglerLabels } from './JugglerLabels';
import { SceneView } from './SceneView';
import { Surface } from './Surface';
import { useCameraGesture } from './useCameraGesture';
import type { Player } from './usePlayer';
import { useStage, type Stage } from './useStage';

interface PatternCanvasProps {
  player: Player;
  colors: SceneColors;
  /** The edges that the header and the controls cover. The pattern is fitted between them. */
  insets: Insets;
}

interface InteractiveSceneProps {
  player: Player;
  insets: Insets;
  viewport: Size;
  palette: Palette;
}

interface CameraGestureAreaProps extends PropsWithChildren {
  player: Player;
  stage: Stage;
}

/** A separate component, so that React can yield between fitting the stage and creating the gestures. */
function CameraGestureArea({ player, stage, children }: CameraGestureAreaProps): ReactElement {
  const gesture = useCameraGesture(stage, player.store);
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.touchArea} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}

function InteractiveScene(props: InteractiveSceneProps): ReactElement {
  const { player, insets, viewport, palette } = props;
  const hasLabels = player.timeline.jugglerCount > 1;
  const top = insets.top + (hasLabels ? JUGGLER_BADGE_SIZE / 2 : 0);
  const stage = useStage(player, viewport, { ...insets, top }, 'wholeFigure');
  return (
    <CameraGestureArea player={player} stage={stage}>
      <SceneView player={player} stage={stage} palette={palette} />
      {hasLabels && <JugglerLabels player={player} stage={stage} />}
    </CameraGestureArea>
  );
}

/** The animation with its camera gestures. It fills its parent. */
export function PatternCanvas({ player, colors, insets }: PatternCanvasProps): ReactElement {
  return (
    <Surface
      testID="pattern-canvas"
      timeline={player.timeline}
      colors={colors}
      insets={insets}
      renderScene={(viewport, palette) => (
        <InteractiveScene player={player} insets={insets} viewport={viewport} palette={palette} />
      )}
    />
  );
}
