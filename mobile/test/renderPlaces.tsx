
import { createFakeServer, type FakeServer } from '../../core/test/fakeServer';
import { createPosition, createRoute, REGION } from '../../core/test/routeBuilders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { createFakePlatform } from './fakePlatform';
import { pressControl } from './interactions';
import { renderWithProviders } from './renderWithProviders';

export function buildPage(items: unknown[], nextCursor: string | null = null) {
  return { data: { items, nextCursor } };
}

/** Renders the app on its Places tab, on a device that is at the centre of `REGION`. */
export async function renderPlaces(handlers: FakeServer['handlers']) {
  const platform = createFakePlatform();
  platform.location.emitFix(createPosition(0));
  const server = createFakeServer({
    'GET /region': () => ({ data: REGION }),
    'GET /tours': () => buildPage([]),
    'POST /route': ({ body }) => ({ data: createRoute(body) }),
    ...handlers,
  });
  const result = await renderWithProviders(<RootNavigator />, {
    platform,
    server,
    hasNavigationContainer: false,
  });
  await pressControl('tab', 'Places');
  return result;
}
