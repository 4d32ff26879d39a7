import { clampNumber } from '../../math/scalar';
import type { Vector3 } from '../../math/vector';
import type { Point } from '../geometry';
import { formatPoint, getEllipsePoint, traceEllipseArc, type Ellipse } from '../pathData';

function getHalfAngle(cosine: number): number {
  'worklet';
  return Math.acos(clampNumber(cosine, -1, 1));
}

/**
 * Traces the visible part of a spherical cap: the points of the sphere whose component along the
 * unit vector `axis` exceeds `offset` radii. The axis has x and y on screen and z toward the eye.
 * The outline is the front arc of the cap's rim, then the arc of the silhouette inside the cap.
 */
export function traceSphereCap(
  center: Point,
  radius: number,
  axis: Vector3,
  offset: number,
): string {
  'worklet';
  const axisAngle = Math.atan2(axis.y, axis.x);
  const along = { x: Math.cos(axisAngle) * radius, y: Math.sin(axisAngle) * radius };
  const across = { x: along.y, y: -along.x };
  const tilt = Math.max(1e-6, Math.sqrt(Math.max(0, 1 - axis.z * axis.z)));
  const rimRadius = Math.sqrt(1 - offset * offset);
  const rim: Ellipse = {
    center: { x: center.x + along.x * offset * tilt, y: center.y + along.y * offset * tilt },
    u: { x: -along.x * rimRadius * axis.z, y: -along.y * rimRadius * axis.z },
    v: { x: across.x * rimRadius, y: across.y * rimRadius },
  };
  const silhouette: Ellipse = { center, u: along, v: across };
  const rimAngle = getHalfAngle((-offset * axis.z) / (rimRadius * tilt));
  const silhouetteAngle = getHalfAngle(offset / tilt);

  const rimStart = getEllipsePoint(rim, -rimAngle);
  const silhouetteStart = getEllipsePoint(silhouette, silhouetteAngle);
  let pathData = '';
  if (rimAngle > 0) {
    pathData += `M${formatPoint(rimStart.x, rimStart.y)}${traceEllipseArc(rim, -rimAngle, rimAngle)}`;
  }
  if (silhouetteAngle > 0) {
    // A whole silhouette does not meet the rim, so it is a subpath of its own.
    pathData +=
      silhouetteAngle === Math.PI ? `M${formatPoint(silhouetteStart.x, silhouetteStart.y)}` : '';
    pathData += traceEllipseArc(silhouette, silhouetteAngle, -silhouetteAngle);
  }
  return pathData === '' ? '' : `${pathData}z`;
}
