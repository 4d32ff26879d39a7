import type { CatalogEntry, CatalogTrick, Category, PracticePath } from '../types/catalog';
import bounce from './catalog/bounce.json';
import firstSteps from './catalog/first-steps.json';
import fiveBalls from './catalog/five-balls.json';
import fourBalls from './catalog/four-balls.json';
import multiplex from './catalog/multiplex.json';
import onTheMove from './catalog/on-the-move.json';
import oneHand from './catalog/one-hand.json';
import passing from './catalog/passing.json';
import sixAndMore from './catalog/six-and-more.json';
import synchronous from './catalog/synchronous.json';
import threeBallSiteswaps from './catalog/three-ball-siteswaps.json';
import threeBallTricks from './catalog/three-ball-tricks.json';
import practicePaths from './practicePaths.json';

interface Catalog {
  categories: Category[];
  /** In category order, then in file order. */
  tricks: CatalogTrick[];
  /** The written paths. Every other trick has derived steps. */
  practicePaths: PracticePath[];
}

const CATEGORY_FILES = [
  { id: 'first-steps', name: 'First steps', entries: firstSteps },
  { id: 'three-ball-tricks', name: 'Three-ball tricks', entries: threeBallTricks },
  { id: 'three-ball-siteswaps', name: 'Three-ball siteswaps', entries: threeBallSiteswaps },
  { id: 'four-balls', name: 'Four balls', entries: fourBalls },
  { id: 'five-balls', name: 'Five balls', entries: fiveBalls },
  { id: 'six-and-more', name: 'Six and more', entries: sixAndMore },
  { id: 'one-hand', name: 'One hand', entries: oneHand },
  { id: 'synchronous', name: 'Synchronous', entries: synchronous },
  { id: 'multiplex', name: 'Multiplex', entries: multiplex },
  { id: 'bounce', name: 'Bounce', entries: bounce },
  { id: 'passing', name: 'Passing', entries: passing },
  { id: 'on-the-move', name: 'On the move', entries: onTheMove },
];

/** Builds a new catalog from the bundled JSON. The app shares one through `catalogQueries`. */
export function loadCatalog(): Catalog {
  return {
    categories: CATEGORY_FILES.map(({ id, name }, order) => ({ id, name, order })),
    tricks: CATEGORY_FILES.flatMap(({ id, entries }) =>
      // JSON imports widen string unions to `string`. The catalog tests check the values.
      (entries as CatalogEntry[]).map((entry): CatalogTrick => ({
        ...entry,
        categoryId: id,
        source: 'bundled',
      })),
    ),
    practicePaths,
  };
}
