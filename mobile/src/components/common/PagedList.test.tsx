import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/renderTours';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PagedList } from './PagedList';
import { Text } from './Text';

const NETWORK_ERROR = { status: null, code: 'network_error' };

function renderList(source) {
  return renderWithProviders(
    <PagedList
      source={{ items: undefined, refetch: jest.fn(), ...source }}
      emptyState={<Text>No tours</Text>}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
}

function pressRetry() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Retry' })));
}

test('shows a skeleton until the first page arrives', async () => {
  await renderList({ items: undefined });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  await renderList({ items: [] });

  expect(screen.getByText('No tours')).toBeOnTheScreen();
});

test('retries a failed first page', async () => {
  const refetch = jest.fn();
  await renderList({ error: NETWORK_ERROR, refetch });

  await pressRetry();

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('names the lost connection as the cause of a failure', async () => {
  const { platform } = await renderList({ error: NETWORK_ERROR });

  await act(async () => platform.connectivity.setIsOnline(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('keeps the items when a later request fails', async () => {
  await renderList({ items: ['Canal loop'], error: NETWORK_ERROR });

  expect(screen.getByText('Canal loop')).toBeOnTheScreen();
});

test('retries only the next page after it failed', async () => {
  const fetchNextPage = jest.fn();
  await renderList({
    items: ['Canal loop'],
    error: NETWORK_ERROR,
    hasNextPage: true,
    fetchNextPage,
  });

  await pressRetry();

  expect(fetchNextPage.mock.calls).toEqual([[]]);
});

test('reports a failed pull to refresh in a banner', async () => {
  await renderList({ items: ['Canal loop'], refetch: async () => ({ error: NETWORK_ERROR }) });

  await act(() => screen.UNSAFE_getByType(FlashList).props.refreshControl.props.onRefresh());
  await advanceTime();

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be reached/);
});
