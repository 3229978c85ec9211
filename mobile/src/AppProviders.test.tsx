import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { PALETTES } from '@spokeway/core/design/colors';
import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../core/test/fakeServer';
import { renderWithProviders } from '../test/renderWithProviders';
import { Button } from './components/common/Button';
import { Text } from './components/common/Text';
import { useBanner } from './hooks/useBanner';

function RegionName() {
  return <Text>{useGetRegionQuery().data?.name}</Text>;
}

async function countRegionRequests(connectivityStates: boolean[]) {
  const server = createFakeServer({ 'GET /region': () => ({ data: { name: 'Valley' } }) });
  const { platform } = await renderWithProviders(<RegionName />, { server });
  await screen.findByText('Valley');
  for (const isOnline of connectivityStates) {
    await act(async () => platform.connectivity.setIsOnline(isOnline));
  }
  return server.getRequests('GET /region').length;
}

test('refetches when the connection returns', async () => {
  expect(await countRegionRequests([false, true])).toBe(2);
});

test('does not refetch when a connection merely changes', async () => {
  expect(await countRegionRequests([true, true])).toBe(1);
});

test('applies the dark theme setting', async () => {
  const { store } = await renderWithProviders(<Text>Tours</Text>);

  await act(async () => store.dispatch(updateSettings({ theme: 'dark' })));

  expect(screen.getByText('Tours')).toHaveStyle({ color: PALETTES.dark.text });
});

test('shows an API error in a banner', async () => {
  function FailingButton() {
    const { showErrorBanner } = useBanner();
    return (
      <Button label="Add" onPress={() => showErrorBanner({ code: 'outside_planning_area' })} />
    );
  }
  await renderWithProviders(<FailingButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(screen.getByRole('alert', { name: 'Outside the planning area' })).toBeOnTheScreen();
});

test('recovers from a rendering error on retry', async () => {
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) {
      throw new Error('Rendering failed');
    }
    return <Text>Tours</Text>;
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWithProviders(<UnstableScreen />);
  consoleError.mockRestore();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Tours')).toBeOnTheScreen();
});
