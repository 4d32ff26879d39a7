import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, getThrowColor } from '../../constants/theme';
import { formatViewBox, PATH_UNITS_PER_PIXEL } from '../../engine/scene/pathData';
import { buildThumbnail } from '../../engine/scene/thumbnail/buildThumbnail';
import { THUMBNAIL_SIZE } from '../../engine/scene/thumbnail/createThumbnailProjection';
import { useTrickAnalysis } from '../../hooks/useTrickAnalysis';
import type { TrickPattern } from '../../types/trick';

const VIEW_BOX = formatViewBox({ left: 0, top: 0, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE });
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 3 * PATH_UNITS_PER_PIXEL,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface ThumbnailProps {
  trick: TrickPattern;
  size: number;
}

/** A still of a trick's flight paths and props, coloured by throw height. Blank for an invalid trick. */
export function Thumbnail({ trick, size }: ThumbnailProps): ReactElement {
  const analysis = useTrickAnalysis(trick);
  const paths = useMemo(
    () => (analysis.isValid ? buildThumbnail(analysis.timeline) : undefined),
    [analysis],
  );

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      {paths && (
        <>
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
              strokeOpacity={0.62}
            />
          ))}
          {paths.props.map(({ height, path }) => (
            <Path key={height} d={path} fill={getThrowColor(height)} />
          ))}
        </>
      )}
    </Svg>
  );
}
