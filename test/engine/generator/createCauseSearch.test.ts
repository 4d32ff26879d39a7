import { createCauseSearch } from '../../../src/engine/generator/createCauseSearch';
import type { GeneratorPrefs } from '../../../src/engine/generator/types';
import { createPrefs, listSiteswaps } from '../../support/generatorHelpers';

function findCause(prefs: Partial<GeneratorPrefs>) {
  expect(listSiteswaps(prefs)).toEqual([]);
  const search = createCauseSearch(createPrefs(prefs));
  let step = search.runStep();
  while (!step.isDone) {
    step = search.runStep();
  }
  return step.cause;
}

test('names the lowest highest throw that allows the ball count', () => {
  expect(findCause({ balls: 7 })).toEqual({
    message: '7 balls need a highest throw of at least 7.',
    fixLabel: 'Raise it to 7',
    fix: { maxThrow: 7 },
  });
});

test('rounds the needed height up to an even one for a synchronous pattern', () => {
  expect(findCause({ balls: 7, sync: true })?.fix).toEqual({ maxThrow: 8 });
});

test('divides the ball count among the jugglers', () => {
  expect(findCause({ balls: 12, jugglers: 2 })?.fix).toEqual({ maxThrow: 6 });
});

test('does not name the ball count as the cause of a height that the period needs', () => {
  // With period 1 a multiplex has two equal throws or a held 2, so 7 props need [52].
  expect(findCause({ balls: 7, maxThrow: 4, period: 1, multiplex: true })).toMatchObject({
    message: 'These settings need a highest throw of at least 5.',
  });
});

test('allows a single excluded height when that is enough', () => {
  expect(findCause({ period: 1, excluded: '0 3' })).toMatchObject({
    fixLabel: 'Allow 3s',
    fix: { excluded: '0' },
  });
});

test('allows every height when no single one is enough', () => {
  expect(findCause({ maxThrow: 4, period: 2, sync: true, excluded: '2 4' })?.fix).toEqual({
    excluded: '',
  });
});

test('turns off the ground state when only excited patterns fit', () => {
  expect(findCause({ balls: 4, period: 1, multiplex: true, groundOnly: true })?.fix).toEqual({
    groundOnly: false,
  });
});

test('lengthens a period that is too short for one ball to reach every juggler', () => {
  expect(findCause({ balls: 1, jugglers: 4, period: 2 })?.fix).toEqual({ period: 4 });
});

test('turns off multiplex for one ball', () => {
  expect(findCause({ balls: 1, multiplex: true })?.fix).toEqual({ multiplex: false });
});

test('reports a highest throw that is too low even when a second change is needed', () => {
  expect(findCause({ balls: 7, excluded: '7 8 9 a b c d e f' })?.fix).toEqual({ maxThrow: 7 });
});

test('gives no cause when no single change gives a result', () => {
  expect(findCause({ balls: 1, multiplex: true, excluded: '0', jugglers: 2 })).toBeUndefined();
});
