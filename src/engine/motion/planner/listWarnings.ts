import type { Coordinates, HandPoint } from '../../notation/coordinateTypes';

/** From the hands' rest position. A raised hand is about this far from it. */
const MAX_REACHABLE_CENTIMETRES = 120;

function isOutOfReach(point: HandPoint | null): boolean {
  return point !== null && Math.hypot(point.x, point.y, point.z) > MAX_REACHABLE_CENTIMETRES;
}

/** Returns a sentence for the user about each part of the animation that may look unintended. */
export function listWarnings(
  jugglerCount: number,
  { hands = [], body }: Coordinates,
  replacedHyperforceHeights: number[],
): string[] {
  const warnings = Array.from(
    new Set(replacedHyperforceHeights),
    height =>
      `The hyperforce ${height} is shown as a force bounce, because no tempo suits both it and the other bounces.`,
  );
  if (body !== undefined && body.length < jugglerCount) {
    warnings.push(
      'Some jugglers stand in the same place. Give each their own body path, separated by |.',
    );
  }
  if (hands.flat().some(({ points }) => points.some(isOutOfReach))) {
    warnings.push('Some points are out of reach, so the arms stretch. The unit is the centimetre.');
  }
  return warnings;
}
