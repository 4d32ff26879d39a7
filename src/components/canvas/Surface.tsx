import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Timeline } from '../../engine/motion/timelineTypes';
import type { Insets } from '../../engine/scene/framing';
import type { Point, Size } from '../../engine/scene/geometry';
import {
  createPalette,
  getBackdropGradient,
  type Palette,
  type SceneColors,
} from '../../engine/scene/palette';
import { styles } from './canvas.style';
import { describeTimeline } from './describeTimeline';

interface SurfaceProps {
  testID: string;
  timeline: Timeline;
  colors: SceneColors;
  insets: Insets;
  /** Called once the surface has a size. */
  renderScene(viewport: Size, palette: Palette): ReactElement;
}

/** Returns the centre of the uncovered area in percent of the viewport. */
function getGradientCenter(viewport: Size | null, { top, right, bottom, left }: Insets): Point {
  return viewport === null
    ? { x: 50, y: 50 }
    : {
        x: 50 + (50 * (left - right)) / viewport.width,
        y: 50 + (50 * (top - bottom)) / viewport.height,
      };
}

/** Fills its parent with the backdrop, measures it, and describes the pattern to screen readers. */
export function Surface(props: SurfaceProps): ReactElement {
  const { testID, timeline, colors, insets, renderScene } = props;
  const { bgColor, propColor, jugglerColor, floorColor } = colors;
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  // The scene has many paths, which a deferred render creates in short tasks.
  const viewport = useDeferredValue(measuredSize);
  const description = useMemo(() => describeTimeline(timeline), [timeline]);
  const palette = useMemo(
    () => createPalette({ bgColor, propColor, jugglerColor, floorColor }),
    [bgColor, propColor, jugglerColor, floorColor],
  );

  const measureViewport = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // react-native-svg truncates an SVG's size to whole pixels.
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    if (
      width > 0 &&
      height > 0 &&
      (width !== measuredSize?.width || height !== measuredSize.height)
    ) {
      setMeasuredSize({ width, height });
    }
  };
  const backdrop = {
    backgroundColor: bgColor,
    backgroundImage: getBackdropGradient(palette, getGradientCenter(viewport, insets)),
  };
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={description}
      style={[styles.surface, backdrop]}
      onLayout={measureViewport}
    >
      {viewport && renderScene(viewport, palette)}
    </View>
  );
}
