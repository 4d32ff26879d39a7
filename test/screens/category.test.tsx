import { fireEvent, screen } from '@testing-library/react-native';
import { renderRoute } from '../support/renderRoute';
import { getButton } from '../support/uiHelpers';

function getRows() {
  return screen.getAllByRole('button', { name: /, \d+ props$/ });
}

async function selectFilter(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

test('the easiest trick is listed first', async () => {
  await renderRoute('Category', { categoryId: 'five-balls' });
  expect(getRows()[0]).toHaveAccessibleName(/^Five throws/);
});

test('a juggler filter leaves the patterns for that many jugglers', async () => {
  await renderRoute('Category', { categoryId: 'passing' });
  await selectFilter('4 jugglers');
  expect(getRows()).toHaveLength(4);
  expect(getRows()[0]).toHaveAccessibleName(/^Box for four,/);
});

test('a prop filter updates the trick count', async () => {
  await renderRoute('Category', { categoryId: 'passing' });
  await selectFilter('8 props');
  expect(screen.getByText('5 tricks · easiest first')).toBeOnTheScreen();
});

test('"All" removes the filter', async () => {
  await renderRoute('Category', { categoryId: 'passing' });
  await selectFilter('4 jugglers');
  await selectFilter('All');
  expect(getButton(/^Two-prop exchange,/)).toBeOnTheScreen();
});

test('a category with one prop count has no filters', async () => {
  await renderRoute('Category', { categoryId: 'three-ball-siteswaps' });
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
