import { useSavedToursSync } from '@spokeway/core/tours/useSavedToursSync';
import { act } from '@testing-library/react-native';

import { signInTestUser } from '../../core/test/accountBuilders';
import { createFakeServer } from '../../core/test/fakeServer';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { pressButton, pressControl } from './interactions';
import { renderWithProviders } from './renderWithProviders';

export type Handlers = Parameters<typeof createFakeServer>[0];

function SyncedNavigator() {
  useSavedToursSync();
  return <RootNavigator />;
}

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on Discover. A `user` is signed in. */
export async function renderApp(handlers: Handlers, user?: Parameters<typeof signInTestUser>[1]) {
  const rendered = await renderWithProviders(<SyncedNavigator />, {
    server: createFakeServer(handlers),
    hasNavigationContainer: false,
  });
  if (user) {
    await act(() => signInTestUser(rendered.store, user));
  }
  await advanceTime();
  return rendered;
}

export async function openMyTours() {
  await pressControl('tab', 'Profile');
  await pressButton('My tours');
}
