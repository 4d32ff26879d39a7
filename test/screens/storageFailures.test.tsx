import { act, screen } from '@testing-library/react-native';
import { NewerSchemaError } from '../../src/db/StorageRepo';
import { updateDraft } from '../../src/store/draftStore';
import { createList } from '../../src/store/listStore';
import { createFakeServices } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { getButton, openMyLists, pressButton, setAppState } from '../support/uiHelpers';

const NOTICE_TITLE = 'Changes are not being saved';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a failed write', () => {
  async function renderAfterFailedWrite() {
    const services = await renderApp();
    await openMyLists();
    services.storageRepo.failNextWrites();
    await act(async () => createList('Warmups'));
    return services;
  }

  test('shows a toast and the notice, and keeps the change on screen', async () => {
    const { haptics, storageRepo } = await renderAfterFailedWrite();
    expect(screen.getByText('Your last change could not be saved.')).toBeOnTheScreen();
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(getButton('Warmups, 0 tricks')).toBeOnTheScreen();
    expect(haptics.playEvent).toHaveBeenCalledWith('error');
    expect(storageRepo.data.listsById.size).toBe(0);
  });

  test("keeps a moving touch on the toast's Retry from the toast's swipe", async () => {
    await renderAfterFailedWrite();
    expect(getButton('Retry').props.onResponderTerminationRequest()).toBe(false);
  });

  test.each([
    ["the toast's Retry", () => pressButton('Retry')],
    ["the notice's Retry", () => pressButton('Retry saving')],
    ['going to the background', () => setAppState('background')],
  ])('is written by %s, which removes the notice', async (_name, retryWrite) => {
    const { storageRepo } = await renderAfterFailedWrite();
    await retryWrite();
    expect([...storageRepo.data.listsById.values()]).toMatchObject([{ name: 'Warmups' }]);
    expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
  });
});

test('going to the background writes a debounced draft at once', async () => {
  const { storageRepo } = await renderApp();
  await act(async () => updateDraft({ siteswap: '53' }));
  await setAppState('background');
  expect(storageRepo.data.draft.siteswap).toBe('53');
});

test.each([
  [new Error('file is not a database'), /could not be read\. Changes will not be saved/],
  [new NewerSchemaError(2, 1), /needs a newer Throwlight/],
])('after "%s" the app says so and runs from memory', async (loadError, expectedToast) => {
  const services = createFakeServices();
  services.storageRepo.loadError = loadError;
  await renderApp(services);
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();

  await openMyLists();
  await act(async () => createList('Warmups'));
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(getButton('Warmups, 0 tricks')).toBeOnTheScreen();
  expect(services.storageRepo.writeCount).toBe(0);
});
