import { updateDraft, useDraftStore } from '../../store/draftStore';
import { COORDINATES_GUIDE, SITESWAP_GUIDE, STARTING_POINTS } from './examples';
import { replaceDraftWithUndo } from './replaceDraftWithUndo';

const EXAMPLE_TEXTS = [
  ...[...SITESWAP_GUIDE, ...COORDINATES_GUIDE].map(({ example }) => example),
  ...STARTING_POINTS.map(({ customHands }) => customHands),
];
const DEFAULT_SITESWAP = '3';

function isOwnText(text: string): boolean {
  return text.trim() !== '' && !EXAMPLE_TEXTS.includes(text);
}

export function applySiteswapExample(siteswap: string): void {
  if (isOwnText(useDraftStore.getState().draft.siteswap)) {
    replaceDraftWithUndo(draft => ({ ...draft, siteswap }), 'Siteswap replaced.');
  } else {
    updateDraft({ siteswap });
  }
}

/** `suitedSiteswap` fills the siteswap field only when that is empty. */
export function applyCoordinatesExample(
  customHands: string,
  suitedSiteswap = DEFAULT_SITESWAP,
): void {
  const { draft } = useDraftStore.getState();
  const siteswap = draft.siteswap.trim() === '' ? suitedSiteswap : draft.siteswap;
  if (isOwnText(draft.customHands)) {
    replaceDraftWithUndo(() => ({ ...draft, siteswap, customHands }), 'Coordinates replaced.');
  } else {
    updateDraft({ siteswap, customHands });
  }
}
