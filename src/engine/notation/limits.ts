export const MAX_SITESWAP_LENGTH = 4000;
export const MAX_BEAT_COUNT = 1000;
export const MAX_NESTING_DEPTH = 8;
export const MAX_HEIGHT = 99;
export const MAX_PROP_COUNT = 100;
export const MAX_JUGGLER_COUNT = 8;
export const MAX_BOUNCE_COUNT = 9;
export const MAX_COORDINATES_LENGTH = 10000;
export const MAX_COORDINATE_VALUE = 10000;
export const MAX_COORDINATE_TOKEN_COUNT = 50000;
export const MAX_LOOP_BEAT_COUNT = 5000;
export const MAX_LOOP_THROW_COUNT = 20000;
export const MAX_PASTED_LENGTH = 20000;

/** Formats an integer with thousands separators, as in `4,000`. */
export function formatLimit(limit: number): string {
  return String(limit).replace(/\B(?=(\d{3})+$)/g, ',');
}

export const THROW_LIMIT_MESSAGE = `The animation must repeat within ${formatLimit(MAX_LOOP_THROW_COUNT)} throws and holds.`;
