import { useMemo, type ReactElement } from 'react';
import { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import type { Timeline } from '../../engine/motion/timelineTypes';
import { sampleHandPaths, traceHandPaths } from '../../engine/scene/handPaths';
import { BLANK_PATH_DATA, PATH_UNITS_PER_PIXEL } from '../../engine/scene/pathData';
import type { Projection } from '../../engine/scene/projection';
import { AnimatedPath } from './AnimatedPath';
import { useSharedCopy } from './useSharedCopy';

interface HandPathsProps {
  timeline: Timeline;
  color: string;
  projection: DerivedValue<Projection>;
}

const LINE_WIDTH_PIXELS = 1.6;

export function HandPaths({ timeline, color, projection }: HandPathsProps): ReactElement {
  const handPaths = useSharedCopy(useMemo(() => sampleHandPaths(timeline), [timeline]));
  const animatedProps = useAnimatedProps(() => {
    const paths = handPaths.get();
    return { d: paths ? traceHandPaths(projection.get(), paths) : BLANK_PATH_DATA };
  });
  return (
    <AnimatedPath
      testID="canvas-hand-paths"
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeWidth={LINE_WIDTH_PIXELS * PATH_UNITS_PER_PIXEL}
      strokeLinejoin="round"
    />
  );
}
