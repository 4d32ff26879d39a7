import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import type { Palette } from '../../engine/scene/palette';
import { formatViewBox } from '../../engine/scene/pathData';
import { createProjection } from '../../engine/scene/projection';
import { styles } from './canvas.style';
import { Floor } from './Floor';
import { FrameLayers } from './FrameLayers';
import { HandPaths } from './HandPaths';
import type { Player } from './usePlayer';
import type { Stage } from './useStage';

interface SceneViewProps {
  player: Player;
  stage: Stage;
  palette: Palette;
}

/** The floor, and over it the animated SVG, which is only as large as what moves. */
export function SceneView({ player, stage, palette }: SceneViewProps): ReactElement {
  const { timeline, store, time } = player;
  const { viewport, camera, region } = stage;
  const { lens, floor } = stage.framing;
  const viewAids = useStore(store, state => state.viewAids);
  const scene = useMemo(() => ({ timeline, palette, viewAids }), [timeline, palette, viewAids]);
  const projection = useDerivedValue(() => createProjection(lens, camera.get()));
  return (
    <View style={styles.scene}>
      <Floor floor={floor} palette={palette} projection={projection} viewport={viewport} />
      <Svg
        testID="canvas-scene"
        style={[styles.svg, { left: region.left, top: region.top }]}
        width={region.width}
        height={region.height}
        viewBox={formatViewBox(region)}
      >
        <FrameLayers scene={scene} projection={projection} time={time} />
        {viewAids.showsHandPaths && <HandPaths scene={scene} projection={projection} />}
      </Svg>
    </View>
  );
}
