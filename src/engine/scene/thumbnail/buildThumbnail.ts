import { clampNumber } from '../../math/scalar';
import type { Vector3 } from '../../math/vector';
import type { Timeline } from '../../motion/timelineTypes';
import type { Point } from '../geometry';
import { formatPoint, traceCircle, traceSpline } from '../pathData';
import { collectThumbnailGeometry } from './collectThumbnailGeometry';
import { createThumbnailProjection, THUMBNAIL_SIZE } from './createThumbnailProjection';

const MAX_PROP_RADIUS = 7;
const MIN_PROP_RADIUS = 3;
/** The props' radius is this divided by the square root of their count. */
const PROP_RADIUS_FACTOR = 13;
const FLOOR_GAP = 4;
const FLOOR_INSET = 12;

export interface HeightPath {
  height: number;
  path: string;
}

/** SVG path data in a square of `THUMBNAIL_SIZE` pixels, with one merged path per throw height. */
export interface ThumbnailPaths {
  flights: HeightPath[];
  props: HeightPath[];
  carries: string;
  /** A line under the bounces. */
  floor: string;
  /** A head and shoulders for each juggler of a passing pattern. */
  jugglers: string;
}

/** Joins the distinct paths of each height, highest first. */
function mergeByHeight(heightPaths: HeightPath[]): HeightPath[] {
  const pathsByHeight = new Map<number, Set<string>>();
  for (const { height, path } of heightPaths) {
    pathsByHeight.set(height, (pathsByHeight.get(height) ?? new Set<string>()).add(path));
  }
  return Array.from(pathsByHeight, ([height, paths]) => ({
    height,
    path: Array.from(paths).join(''),
  })).sort((left, right) => right.height - left.height);
}

function traceParabola(start: Point, middle: Point, end: Point): string {
  const control = formatPoint(
    2 * middle.x - (start.x + end.x) / 2,
    2 * middle.y - (start.y + end.y) / 2,
  );
  return `M${formatPoint(start.x, start.y)}Q${control}${formatPoint(end.x, end.y)}`;
}

function traceCurve(points: Point[]): string {
  return `M${formatPoint(points[0].x, points[0].y)}${traceSpline(points)}`;
}

/** Traces a head and shoulders around `center`. */
function traceJugglerMark({ x, y }: Point): string {
  const shoulders = `M${formatPoint(x - 8, y + 9)}C${formatPoint(x - 8, y - 4)}${formatPoint(x + 8, y - 4)}${formatPoint(x + 8, y + 9)}z`;
  return traceCircle(x, y - 7, 5) + shoulders;
}

/** Returns a still of the flight paths and props of `timeline`. */
export function buildThumbnail(timeline: Timeline): ThumbnailPaths {
  const { arcs, carries, props, jugglerPositions, extremePoints, floorContacts } =
    collectThumbnailGeometry(timeline);
  const markedJugglers = jugglerPositions.length > 1 ? jugglerPositions : [];
  const projectPosition = createThumbnailProjection(
    jugglerPositions,
    extremePoints.concat(
      carries.flat(),
      markedJugglers,
      props.map(prop => prop.position),
    ),
  );
  const propRadius = clampNumber(
    PROP_RADIUS_FACTOR / Math.sqrt(props.length),
    MIN_PROP_RADIUS,
    MAX_PROP_RADIUS,
  );
  const traceProp = (position: Vector3): string => {
    const { x, y } = projectPosition(position);
    return traceCircle(x, y, propRadius);
  };
  const floorY = floorContacts.reduce(
    (lowestY, contact) => Math.max(lowestY, projectPosition(contact).y + FLOOR_GAP),
    0,
  );

  return {
    flights: mergeByHeight(
      arcs.map(({ height, points }) => ({
        height,
        path: traceParabola(
          projectPosition(points[0]),
          projectPosition(points[1]),
          projectPosition(points[2]),
        ),
      })),
    ),
    props: mergeByHeight(
      props.map(({ height, position }) => ({ height, path: traceProp(position) })),
    ),
    carries: Array.from(new Set(carries.map(carry => traceCurve(carry.map(projectPosition))))).join(
      '',
    ),
    floor:
      floorContacts.length === 0
        ? ''
        : traceCurve([
            { x: FLOOR_INSET, y: floorY },
            { x: THUMBNAIL_SIZE - FLOOR_INSET, y: floorY },
          ]),
    jugglers: markedJugglers.map(position => traceJugglerMark(projectPosition(position))).join(''),
  };
}
