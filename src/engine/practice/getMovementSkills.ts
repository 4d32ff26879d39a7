import type { Movement } from '../../types/trick';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import type { Coordinates, HandEntry } from '../notation/coordinateTypes';
import { parseCoordinates } from '../notation/parseCoordinates';

export const OUTSIDE_THROWS = 'outside throws';
const CROSSED_ARMS = 'crossed arms';

/** Centimetres above the hands' rest position, about shoulder height. */
const RAISED_HAND_HEIGHT = 40;
/** Centimetres forward of the hands' rest position, about the plane of the back. */
const BEHIND_BODY_DEPTH = -30;

function getHandEntrySkills({ points, catchIndex }: HandEntry): string[] {
  const skills: string[] = [];
  if ((points[0]?.x ?? 0) > Math.abs(points[catchIndex]?.x ?? 0)) {
    skills.push(OUTSIDE_THROWS);
  }
  if (catchIndex < points.length - 1) {
    skills.push('carries');
  }
  for (const point of points) {
    if (point && point.x < 0) {
      skills.push(CROSSED_ARMS);
    }
    if (point && point.z >= RAISED_HAND_HEIGHT) {
      skills.push('raised hands');
    }
    if (point && point.y <= BEHIND_BODY_DEPTH) {
      skills.push('reaching behind the back');
    }
  }
  return skills;
}

function getBodySkills(body: NonNullable<Coordinates['body']>): string[] {
  return body.flatMap(entries => {
    const [first, ...others] = entries.flat().filter(point => point !== null);
    return [
      ...(others.some(({ angle }) => angle !== first.angle) ? ['turning'] : []),
      ...(others.some(({ x, y }) => x !== first.x || y !== first.y) ? ['stepping'] : []),
    ];
  });
}

function getFormationSkills(body: NonNullable<Coordinates['body']>): string[] {
  const angles = body.map(entries => entries.flat().find(point => point !== null)?.angle);
  return angles.length > 1 && new Set(angles).size === 1 ? ['standing side by side'] : [];
}

function listMovementSkills({ handPreset, customHands }: Movement): string[] {
  if (handPreset === 'normal') {
    return [];
  }
  if (handPreset !== 'custom') {
    return handPreset === 'windmill' ? [OUTSIDE_THROWS, CROSSED_ARMS] : [OUTSIDE_THROWS];
  }
  const analysis = parseCoordinates(customHands ?? '');
  const { hands = [], body = [] } = analysis.isValid ? analysis.coordinates : {};
  return [
    ...hands.flat().flatMap(getHandEntrySkills),
    ...getBodySkills(body),
    ...getFormationSkills(body),
  ];
}

/**
 * Returns what `movement` asks of the hands and body. Parsing every catalog trick's coordinates would
 * take as long as the rest of the index, so it happens on first use.
 */
export const getMovementSkills = memoizeByIdentity((movement: Movement): string[] => [
  ...new Set(listMovementSkills(movement)),
]);
