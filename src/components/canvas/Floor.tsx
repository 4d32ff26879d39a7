import { useId, type ReactElement } from 'react';
import { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Stop } from 'react-native-svg';
import type { Size } from '../../engine/scene/camera';
import type { BoundingSphere } from '../../engine/scene/extents';
import { getFloorStops, traceFloor } from '../../engine/scene/floor';
import type { Palette } from '../../engine/scene/palette';
import { PATH_UNITS_PER_PIXEL, formatViewBox } from '../../engine/scene/pathData';
import type { Projection } from '../../engine/scene/projection';
import { AnimatedPath } from './AnimatedPath';
import { styles } from './canvas.style';

interface FloorProps {
  floor: BoundingSphere;
  palette: Palette;
  projection: DerivedValue<Projection>;
  viewport: Size;
}

/** An SVG of its own, so that it is redrawn only when the camera changes. */
export function Floor({ floor, palette, projection, viewport }: FloorProps): ReactElement {
  const gradientId = useId();
  const paths = useDerivedValue(() => traceFloor(projection.get(), floor));
  const discProps = useAnimatedProps(() => ({
    d: paths.get().disc,
    fillOpacity: paths.get().discOpacity,
  }));
  const ringProps = useAnimatedProps(() => ({ d: paths.get().rings }));
  return (
    <Svg
      testID="canvas-floor"
      style={styles.svg}
      width={viewport.width}
      height={viewport.height}
      viewBox={formatViewBox({ left: 0, top: 0, ...viewport })}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          {getFloorStops(palette).map(({ offset, color, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <AnimatedPath animatedProps={discProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        animatedProps={ringProps}
        fill="none"
        stroke={palette.floorRing}
        strokeWidth={PATH_UNITS_PER_PIXEL}
      />
    </Svg>
  );
}
