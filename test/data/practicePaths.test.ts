import { catalog, getCatalogTrick } from '../../src/data/catalogQueries';
import { getTrickSteps } from '../../src/data/getTrickSteps';
import type { TrickContent } from '../../src/types/trick';

const { tricks, practicePaths } = catalog;
const stepsById = new Map(tricks.map(trick => [trick.id, getTrickSteps(trick) ?? []]));

function getDifficulty(trickId: string): number {
  return getCatalogTrick(trickId)?.difficulty ?? 0;
}

test('every id of a written path is in the catalog', () => {
  const ids = practicePaths.flatMap(path => [path.targetTrickId, ...path.stepTrickIds]);
  expect(ids.filter(id => !getCatalogTrick(id))).toEqual([]);
});

test('no goal has two written paths', () => {
  const targetIds = practicePaths.map(path => path.targetTrickId);
  expect(targetIds).toEqual([...new Set(targetIds)]);
});

test('a goal with a written path gets exactly that path', () => {
  const actualPaths = practicePaths.map(({ targetTrickId }) => ({
    targetTrickId,
    stepTrickIds: stepsById.get(targetTrickId)?.map(step => step.id),
  }));
  expect(actualPaths).toEqual(practicePaths);
});

test('every trick above difficulty 1 has 2 to 15 steps', () => {
  const outOfRange = tricks.filter(({ id, difficulty }) => {
    const stepCount = stepsById.get(id)?.length ?? 0;
    return (difficulty > 1 && stepCount < 2) || stepCount > 15;
  });
  expect(outOfRange.map(trick => trick.id)).toEqual([]);
});

test('no step is harder than its goal', () => {
  const harderSteps = [...stepsById].flatMap(([goalId, steps]) =>
    steps
      .filter(step => getDifficulty(step.id) > getDifficulty(goalId))
      .map(step => `${goalId}: ${step.id}`),
  );
  expect(harderSteps).toEqual([]);
});

test('the rated steps of every goal are in order of difficulty', () => {
  const unorderedGoalIds = [...stepsById.keys()].filter(goalId => {
    const difficulties = (stepsById.get(goalId) ?? []).map(step => getDifficulty(step.id));
    return difficulties.filter(Boolean).some((value, index, all) => value < all[index - 1]);
  });
  expect(unorderedGoalIds).toEqual([]);
});

test('no goal has the same step twice', () => {
  const goalIds = [...stepsById]
    .filter(([, steps]) => new Set(steps.map(step => step.id)).size < steps.length)
    .map(([goalId]) => goalId);
  expect(goalIds).toEqual([]);
});

test('no trick is its own prerequisite, through catalog tricks or derived drills', () => {
  const finishedKeys = new Set<string>();
  const cycles: string[][] = [];
  function visitTrick(trick: TrickContent, ancestorKeys: string[]): void {
    const key = `${trick.siteswap} ${trick.handPreset} ${trick.customHands}`;
    if (ancestorKeys.includes(key)) {
      cycles.push([...ancestorKeys, key]);
    } else if (!finishedKeys.has(key)) {
      getTrickSteps(trick)?.forEach(step => visitTrick(step.trick, [...ancestorKeys, key]));
      finishedKeys.add(key);
    }
  }
  tricks.forEach(trick => visitTrick(trick, []));
  expect(cycles).toEqual([]);
});

test('the cascade starts with one ball', () => {
  expect(stepsById.get('cascade')?.[0].trick.siteswap).toBe('300');
});

test('the one-ball drill has no prerequisites', () => {
  expect(stepsById.get('one-ball')).toEqual([]);
});
