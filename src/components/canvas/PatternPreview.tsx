import { memo, useEffect, type ReactElement } from 'react';
import type { Timeline } from '../../engine/motion/timelineTypes';
import type { Size } from '../../engine/scene/camera';
import { NO_INSETS, type Crop } from '../../engine/scene/framing';
import type { Palette } from '../../engine/scene/palette';
import { useSettingsStore } from '../../store/settingsStore';
import { SceneView } from './SceneView';
import { Surface } from './Surface';
import { usePlayer, type Player } from './usePlayer';
import { useStage } from './useStage';

interface PatternPreviewProps {
  timeline: Timeline;
  crop?: Crop;
  /** Replaces the user's background colour, for a preview that blends into its parent. */
  bgColor?: string;
}

interface FixedSceneProps {
  player: Player;
  crop: Crop;
  viewport: Size;
  palette: Palette;
}

function FixedScene({ player, crop, viewport, palette }: FixedSceneProps): ReactElement {
  const stage = useStage(player, viewport, NO_INSETS, crop);
  return <SceneView player={player} stage={stage} palette={palette} />;
}

/** A looping animation in the user's colours and at their default speed. It fills its parent. */
export const PatternPreview = memo(function PatternPreviewContent({
  timeline,
  crop = 'upperBody',
  bgColor,
}: PatternPreviewProps): ReactElement {
  const settings = useSettingsStore(state => state.settings);
  const player = usePlayer(timeline, settings.defaultSpeed);
  const { setSpeed } = player.store.getState();
  useEffect(() => setSpeed(settings.defaultSpeed), [setSpeed, settings.defaultSpeed]);
  return (
    <Surface
      testID="pattern-preview"
      timeline={timeline}
      colors={{ ...settings, bgColor: bgColor ?? settings.bgColor }}
      insets={NO_INSETS}
      renderScene={(viewport, palette) => (
        <FixedScene player={player} crop={crop} viewport={viewport} palette={palette} />
      )}
    />
  );
});
