import { putTricks, useTrickStore } from '../../src/store/trickStore';

/** Stores `siteswap` without validation, for the error states that no control leads to. */
export function overwriteSiteswap(trickName: string, siteswap: string): void {
  const tricks = Array.from(useTrickStore.getState().tricksById.values());
  putTricks(tricks.filter(({ name }) => name === trickName).map(trick => ({ ...trick, siteswap })));
}
