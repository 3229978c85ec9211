import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeServer, type FakeServer } from '../../core/test/fakeServer';
import { AppProviders } from '../src/AppProviders';
import { createPhoneStore } from '../src/store/createPhoneStore';
import { createFakePlatform } from './fakePlatform';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface RenderOptions {
  platform?: ReturnType<typeof createFakePlatform>;
  /** Answers the HTTP requests. By default each one fails like a lost connection. */
  server?: FakeServer;
  /** False for an element that brings its own container, such as `RootNavigator`. */
  hasNavigationContainer?: boolean;
}

/** Renders `element` with the real store on a fake platform, and waits for rehydration. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const {
    platform = createFakePlatform(),
    server = createFakeServer(),
    hasNavigationContainer = true,
  } = options;
  const { store, persistor } = createPhoneStore(
    platform,
    axios.create({ adapter: server.adapter }),
  );

  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <AppProviders platform={platform} store={store} persistor={persistor}>
        {hasNavigationContainer ? <NavigationContainer>{element}</NavigationContainer> : element}
      </AppProviders>
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { platform, server, store };
}
