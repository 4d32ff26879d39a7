import { loadCatalog } from '../../src/data/loadCatalog';
import { findMotionViolations } from '../support/motionInvariants';

const { categories, tricks } = loadCatalog();

test.each(categories)('every trick of $name animates within the motion invariants', ({ id }) => {
  const violations = tricks
    .filter(trick => trick.categoryId === id)
    .flatMap(trick => findMotionViolations(trick).map(violation => `${trick.id}: ${violation}`));
  expect(violations).toEqual([]);
});
