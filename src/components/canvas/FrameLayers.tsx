import { memo, type ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Layer } from '../../engine/scene/layers';
import { BLANK_PATH_DATA } from '../../engine/scene/pathData';
import { getLayerCount, renderFrame, type Scene } from '../../engine/scene/renderFrame';
import { AnimatedPath } from './AnimatedPath';
import type { Player } from './usePlayer';
import type { Stage } from './useStage';

interface FrameLayerProps {
  layers: DerivedValue<Layer[]>;
  index: number;
}

interface FrameLayersProps {
  player: Player;
  stage: Stage;
  appearance: Omit<Scene, 'timeline'>;
}

const FrameLayer = memo(function FrameLayerContent({
  layers,
  index,
}: FrameLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const layer: Layer | undefined = layers.get()[index];
    // Reanimated skips unchanged props, but never counts props with a colour as unchanged.
    return layer ? { d: layer.d, color: layer.fill } : { d: BLANK_PATH_DATA };
  });
  // `color` is a plain colour in the native component's spec; `fill` is a brush that React builds.
  return <AnimatedPath testID="canvas-layer" fill="currentColor" animatedProps={animatedProps} />;
});

/** A fixed stack of paths, which a worklet fills on every frame without a React render. */
export function FrameLayers({ player, stage, appearance }: FrameLayersProps): ReactElement {
  const { time } = player;
  const { sharedTimeline, projection } = stage;
  const layers = useDerivedValue(() => {
    const timeline = sharedTimeline.get();
    return timeline ? renderFrame({ ...appearance, timeline }, projection.get(), time.get()) : [];
  });
  return (
    <>
      {Array.from({ length: getLayerCount(player.timeline.jugglerCount) }, (_, index) => (
        <FrameLayer key={index} layers={layers} index={index} />
      ))}
    </>
  );
}
