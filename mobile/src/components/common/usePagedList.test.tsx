import { api } from '@spokeway/core/api/generated';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { act, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../core/test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { advanceTime } from '../../../test/renderTours';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { Button } from './Button';

function ItemCount() {
  const { items, fetchNextPage } = usePagedList('listTours', {});
  return <Button label={`${items?.length} items`} onPress={fetchNextPage} />;
}

/** Each page has one item. */
async function renderPages(pageCount: number) {
  const server = createFakeServer({
    'GET /tours': ({ params: { cursor } }) => ({
      data: { items: [{ id: `${cursor}` }], nextCursor: `${Number(cursor) + 1}` },
    }),
  });
  const { store } = await renderWithProviders(<ItemCount />, { server });
  await advanceTime();
  for (let loadedCount = 1; loadedCount < pageCount; loadedCount += 1) {
    await pressButton(/items/);
    await advanceTime();
  }
  return { server, store };
}

test('each next page is appended', async () => {
  await renderPages(8);

  expect(screen.getByText('8 items')).toBeOnTheScreen();
});

test('a live update reloads every page, so that the list keeps its length', async () => {
  const { server, store } = await renderPages(8);

  await act(async () => store.dispatch(api.util.invalidateTags(['tours'])));
  await advanceTime();

  expect(server.getRequests('GET /tours')).toHaveLength(16);
  expect(screen.getByText('8 items')).toBeOnTheScreen();
});
