import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { getViewportBounds } from '../../engine/scene/bounds';
import type { Palette } from '../../engine/scene/palette';
import { formatViewBox } from '../../engine/scene/pathData';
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
  const { timeline, store } = player;
  const { viewport, framing, projection, region } = stage;
  const viewAids = useStore(store, state => state.viewAids);
  const appearance = useMemo(
    () => ({ palette, viewAids, visibleBounds: getViewportBounds(viewport) }),
    [palette, viewAids, viewport],
  );
  return (
    <View style={styles.scene}>
      <Floor floor={framing.floor} palette={palette} projection={projection} />
      <Svg
        testID="canvas-scene"
        style={[styles.overlay, { left: region.left, top: region.top }]}
        width={region.width}
        height={region.height}
        viewBox={formatViewBox(region)}
      >
        <FrameLayers player={player} stage={stage} appearance={appearance} />
        {viewAids.showsHandPaths && (
          <HandPaths timeline={timeline} color={palette.handPath} projection={projection} />
        )}
      </Svg>
    </View>
  );
}
