import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { loadCatalog } from '../../src/data/loadCatalog';
import { useFavourite } from '../../src/hooks/useFavourite';
import { useFavouriteTricks } from '../../src/hooks/useFavouriteTricks';
import { ServicesContext } from '../../src/hooks/useServices';
import { useTrick } from '../../src/hooks/useTrick';
import { toggleFavourite } from '../../src/store/favouriteActions';
import { setStoredData } from '../../src/store/storedData';
import { deleteTrick } from '../../src/store/trickActions/deleteTricks';
import { saveTrickToList } from '../../src/store/trickActions/saveTricks';
import { createFakeServices } from '../support/fakeServices';
import { SAMPLE_DATA } from '../support/sampleData';
import { createReference } from '../support/storeHelpers';

const services = createFakeServices();

function ServicesProvider({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function renderFavourite(siteswap: string, onRender = jest.fn()) {
  return renderHook(
    () => {
      onRender();
      return useFavourite(createReference(siteswap));
    },
    { wrapper: ServicesProvider },
  );
}

beforeEach(() => setStoredData(SAMPLE_DATA));

describe('useTrick', () => {
  test('returns a catalog trick', async () => {
    const [catalogTrick] = loadCatalog().tricks;
    const { result } = await renderHook(() => useTrick({ trickId: catalogTrick.id }));
    expect(result.current).toEqual(catalogTrick);
  });

  test('returns undefined once the trick is deleted', async () => {
    const { result } = await renderHook(() => useTrick({ trickId: 'trick-tower' }));
    expect(result.current?.name).toBe('Tower');
    await act(async () => deleteTrick('trick-tower'));
    expect(result.current).toBeUndefined();
  });

  test('gives an unsaved trick the id of its record, and keeps its name', async () => {
    const reference = createReference('7531', { name: 'Big tower', handPreset: 'reverse' });
    const { result } = await renderHook(() => useTrick(reference));
    expect(result.current).toMatchObject({ id: 'trick-unlisted', name: 'Big tower' });
  });
});

describe('useFavourite', () => {
  test('an unsaved trick is starred when it is opened again', async () => {
    const { result } = await renderFavourite('441');
    await act(async () => result.current.toggleFavourite());
    expect(services.haptics.playEvent).toHaveBeenCalledWith('star');
    expect((await renderFavourite('441')).result.current.isFavourite).toBe(true);
  });

  test('an unsaved trick stays starred when it is saved', async () => {
    const { result } = await renderFavourite('441');
    await act(async () => result.current.toggleFavourite());
    await act(async () => saveTrickToList(createReference('441'), 'list-show'));
    expect(result.current.isFavourite).toBe(true);
  });

  test("another trick's star causes no render", async () => {
    const onRender = jest.fn();
    await renderFavourite('441', onRender);
    await act(async () => toggleFavourite(createReference('423')));
    expect(onRender).toHaveBeenCalledTimes(1);
  });
});

test('useFavouriteTricks lists the newest first and skips an id that the catalog lacks', async () => {
  const { result } = await renderHook(useFavouriteTricks);
  expect(result.current.map(trick => trick.name)).toEqual(['7531', 'Tower']);
});
