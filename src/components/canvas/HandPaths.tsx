import { useMemo, type ReactElement } from 'react';
import { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { sampleHandPaths, traceHandPaths } from '../../engine/scene/handPaths';
import { PATH_UNITS_PER_PIXEL } from '../../engine/scene/pathData';
import type { Projection } from '../../engine/scene/projection';
import type { Scene } from '../../engine/scene/renderFrame';
import { AnimatedPath } from './AnimatedPath';

interface HandPathsProps {
  scene: Scene;
  projection: DerivedValue<Projection>;
}

const LINE_WIDTH_PIXELS = 1.6;

export function HandPaths({
  scene: { timeline, palette },
  projection,
}: HandPathsProps): ReactElement {
  const handPaths = useMemo(() => sampleHandPaths(timeline), [timeline]);
  const animatedProps = useAnimatedProps(() => ({
    d: traceHandPaths(projection.get(), handPaths),
  }));
  return (
    <AnimatedPath
      testID="canvas-hand-paths"
      animatedProps={animatedProps}
      fill="none"
      stroke={palette.handPath}
      strokeWidth={LINE_WIDTH_PIXELS * PATH_UNITS_PER_PIXEL}
      strokeLinejoin="round"
    />
  );
}
