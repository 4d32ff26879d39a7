import { getDraft, updateDraft } from '../../store/draftStore';
import { COORDINATES_GUIDE, SITESWAP_GUIDE, STARTING_POINTS } from './examples';
import { replaceDraftWithUndo } from './replaceDraftWithUndo';

const EXAMPLE_TEXTS = [
  ...[...SITESWAP_GUIDE, ...COORDINATES_GUIDE].map(({ example }) => example),
  ...STARTING_POINTS.map(({ customHands }) => customHands),
];
const DEFAULT_SITESWAP = '3';

function isTypedByUser(text: string): boolean {
  return text.trim() !== '' && !EXAMPLE_TEXTS.includes(text);
}

export function applySiteswapExample(siteswap: string): void {
  const draft = getDraft();
  if (isTypedByUser(draft.siteswap)) {
    replaceDraftWithUndo({ ...draft, siteswap }, 'Siteswap replaced.');
  } else {
    updateDraft({ siteswap });
  }
}

/** `suitedSiteswap` fills the siteswap field only when that is empty. */
export function applyCoordinatesExample(
  customHands: string,
  suitedSiteswap = DEFAULT_SITESWAP,
): void {
  const draft = getDraft();
  const siteswap = draft.siteswap.trim() === '' ? suitedSiteswap : draft.siteswap;
  if (isTypedByUser(draft.customHands)) {
    replaceDraftWithUndo({ ...draft, siteswap, customHands }, 'Coordinates replaced.');
  } else {
    updateDraft({ siteswap, customHands });
  }
}
