import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { BoundingSphere } from '../../engine/scene/extents';
import { getFloorOpacity, projectFloorCircle, RING_FRACTIONS } from '../../engine/scene/floor';
import type { Palette } from '../../engine/scene/palette';
import type { Projection } from '../../engine/scene/projection';
import { styles } from './canvas.style';

interface FloorProps {
  floor: BoundingSphere;
  palette: Palette;
  projection: DerivedValue<Projection>;
}

interface FloorCircleProps extends Omit<FloorProps, 'palette'> {
  testID?: string;
  /** The circle's radius as a fraction of the floor's. */
  fraction: number;
  style: ViewStyle;
}

/** The floor's radius in pixels before its transform. */
const LAYOUT_RADIUS = 200;

function FloorCircle({
  testID,
  floor,
  projection,
  fraction,
  style,
}: FloorCircleProps): ReactElement {
  const radius = LAYOUT_RADIUS * fraction;
  const animatedStyle = useAnimatedStyle(() => {
    const { center, radiusX, radiusY } = projectFloorCircle(projection.get(), floor, fraction);
    return {
      opacity: getFloorOpacity(projection.get()),
      transform: [
        { translateX: center.x - radius },
        { translateY: center.y - radius },
        { scaleX: radiusX / radius },
        { scaleY: radiusY / radius },
      ],
    };
  });
  const sizeStyle = { width: 2 * radius, height: 2 * radius };
  return (
    <Animated.View testID={testID} style={[styles.overlay, sizeStyle, style, animatedStyle]} />
  );
}

/** Views that the GPU transforms. An SVG would be redrawn in software on every frame of a gesture. */
export function Floor({ palette, ...circleProps }: FloorProps): ReactElement {
  return (
    <>
      <FloorCircle
        {...circleProps}
        testID="canvas-floor"
        fraction={1}
        style={{ backgroundImage: palette.floorGradient }}
      />
      {RING_FRACTIONS.map(fraction => (
        <FloorCircle
          key={fraction}
          {...circleProps}
          fraction={fraction}
          style={{ ...styles.floorRing, borderColor: palette.floorRing }}
        />
      ))}
    </>
  );
}
