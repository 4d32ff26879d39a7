import type { Page } from '@playwright/test';
import type { DataSnapshot } from '../dev/scenario/takeDataSnapshot';
import { analyzeTrick } from '../src/engine/analyzeTrick';
import { baseTest as test, expect, launchScenario } from './support/app';
import { RandomUser } from './support/RandomUser';

const SEED_COUNT = Number(process.env.RANDOM_TAP_SEED_COUNT ?? 2);
const ACTION_COUNT = Number(process.env.RANDOM_TAP_ACTION_COUNT ?? 150);
const TIMEOUT_PER_ACTION_MS = 2000;

function takeDataSnapshot(page: Page): Promise<DataSnapshot> {
  return page.evaluate('takeDataSnapshot()');
}

function getListAndTrickIds({ lists, tricks }: DataSnapshot): string[] {
  return [...lists, ...tricks.filter(trick => trick.listId)].map(record => record.id);
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`random taps with seed ${seed} cause no error and leave the data intact`, async ({
    page,
  }) => {
    test.setTimeout(ACTION_COUNT * TIMEOUT_PER_ACTION_MS);
    // React logs the errors that a boundary catches.
    const loggedErrors: string[] = [];
    page.on('console', message => message.type() === 'error' && loggedErrors.push(message.text()));
    await launchScenario(page, { data: seed % 2 === 0 ? 'empty' : 'sample' });
    const user = new RandomUser(page, seed);
    const actions: string[] = [];

    let snapshot = await takeDataSnapshot(page);
    while (actions.length < ACTION_COUNT) {
      const previousIds = getListAndTrickIds(snapshot);
      const action = await user.performAction();
      actions.push(action);
      snapshot = await takeDataSnapshot(page);

      const history = `after:\n${actions.join('\n')}`;
      expect(loggedErrors, history).toEqual([]);
      if (action !== 'tap Delete') {
        expect(getListAndTrickIds(snapshot), history).toEqual(expect.arrayContaining(previousIds));
      }
    }

    const listIds = [undefined, ...snapshot.lists.map(list => list.id)];
    expect(snapshot.tricks.filter(trick => !listIds.includes(trick.listId))).toEqual([]);
    expect(snapshot.tricks.filter(trick => !analyzeTrick(trick).isValid)).toEqual([]);

    await launchScenario(page, {});
    expect(await takeDataSnapshot(page)).toEqual(snapshot);
  });
}
