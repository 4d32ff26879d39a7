import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, getThrowColor } from '../../constants/theme';
import { formatViewBox, PATH_UNITS_PER_PIXEL } from '../../engine/scene/pathData';
import { THUMBNAIL_SIZE } from '../../engine/scene/thumbnail/createThumbnailProjection';
import { getThumbnail } from '../../engine/scene/thumbnail/getThumbnail';
import type { TrickPattern } from '../../types/trick';
import { Deferred } from '../Deferred/Deferred';

const VIEW_BOX = formatViewBox({ left: 0, top: 0, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE });
const FLIGHT_OPACITY = 0.62;
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 3 * PATH_UNITS_PER_PIXEL,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Takes the pattern's fields one by one, so that `memo` compares their values. */
const ThumbnailSvg = memo(function ThumbnailSvgContent({
  size,
  ...trick
}: TrickPattern & { size: number }): ReactNode {
  const paths = getThumbnail(trick);
  if (!paths) {
    return null;
  }
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {paths.jugglers !== '' && <Path d={paths.jugglers} fill={colors.textPlaceholder} />}
      {paths.floor !== '' && (
        <Path d={paths.floor} {...LINE_PROPS} stroke={colors.textPlaceholder} />
      )}
      {paths.carries !== '' && (
        <Path d={paths.carries} {...LINE_PROPS} stroke={colors.borderStrong} />
      )}
      {paths.flights.map(({ height, path }) => (
        <Path
          key={height}
          d={path}
          {...LINE_PROPS}
          stroke={getThrowColor(height)}
          strokeOpacity={FLIGHT_OPACITY}
        />
      ))}
      {paths.props.map(({ height, path }) => (
        <Path key={height} d={path} fill={getThrowColor(height)} />
      ))}
    </Svg>
  );
});

interface ThumbnailProps {
  trick: TrickPattern;
  size: number;
}

/** A still of a trick's flight paths and props, coloured by throw height. Blank for an invalid trick. */
export function Thumbnail({ trick, size }: ThumbnailProps): ReactElement {
  const { siteswap, handPreset, customHands } = trick;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Deferred>
        <ThumbnailSvg {...{ siteswap, handPreset, customHands, size }} />
      </Deferred>
    </View>
  );
}
