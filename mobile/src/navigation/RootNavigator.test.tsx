import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../test/fakePlatform';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RootNavigator } from './RootNavigator';

function renderNavigator(platform = createFakePlatform()) {
  return renderWithProviders(<RootNavigator />, { platform, hasNavigationContainer: false });
}

function getTabLabels() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

test('shows the five tabs', async () => {
  await renderNavigator();

  expect(getTabLabels()).toEqual(['Discover', 'Planner', 'Tours', 'Places', 'Profile']);
});

test('selects a pressed tab', async () => {
  await renderNavigator();

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Profile' })));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('follows the language of the device', async () => {
  await renderNavigator({ ...createFakePlatform(), getLanguageTags: () => ['de-AT'] });

  expect(getTabLabels()).toContain('Entdecken');
});

test('switches the language when the setting changes', async () => {
  const { store } = await renderNavigator();

  await act(async () => store.dispatch(updateSettings({ language: 'de' })));

  expect(getTabLabels()).toContain('Entdecken');
});

test('keeps the language setting after a restart', async () => {
  const { platform, store } = await renderNavigator();
  await act(async () => store.dispatch(updateSettings({ language: 'de' })));
  await act(() => jest.advanceTimersByTimeAsync(100));
  screen.unmount();

  await renderNavigator(platform);

  expect(getTabLabels()).toContain('Entdecken');
});

test('starts with the default settings when the stored ones are corrupt', async () => {
  const platform = createFakePlatform();
  await platform.keyValueStorage.setItem('persist:settings', '{"language":');
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});

  await renderNavigator(platform);

  expect(getTabLabels()).toContain('Discover');
  log.mockRestore();
});
