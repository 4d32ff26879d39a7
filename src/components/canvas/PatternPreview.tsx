import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Timeline } from '../../engine/motion/timelineTypes';
import { NO_INSETS, type Crop } from '../../engine/scene/framing';
import type { Size } from '../../engine/scene/geometry';
import type { Palette, SceneColors } from '../../engine/scene/palette';
import { useSettingsStore } from '../../store/settingsStore';
import type { Settings } from '../../types/storedData';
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

function selectColors({ settings }: { settings: Settings }): SceneColors {
  const { bgColor, propColor, jugglerColor, floorColor } = settings;
  return { bgColor, propColor, jugglerColor, floorColor };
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
  const colors = useDeferredValue(useSettingsStore(useShallow(selectColors)));
  const player = usePlayer(timeline, useSettingsStore.getState().settings.defaultSpeed);
  const { setSpeed } = player.store.getState();
  // A subscription follows the speed slider without a render.
  useEffect(
    () => useSettingsStore.subscribe(({ settings }) => setSpeed(settings.defaultSpeed)),
    [setSpeed],
  );
  return (
    <Surface
      testID="pattern-preview"
      timeline={timeline}
      colors={{ ...colors, bgColor: bgColor ?? colors.bgColor }}
      insets={NO_INSETS}
      renderScene={(viewport, palette) => (
        <FixedScene player={player} crop={crop} viewport={viewport} palette={palette} />
      )}
    />
  );
});
