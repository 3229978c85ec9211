import { createPosition, createRoute, REGION } from '../../core/test/routeBuilders';
import { buildPageReply } from '../../core/test/tourBuilders';
import { pressControl } from './interactions';
import { type Handlers, renderApp } from './renderTours';

/** Renders the app on its Places tab, on a device that is at the centre of `REGION`. */
export async function renderPlaces(handlers: Handlers) {
  const rendered = await renderApp({
    'GET /region': () => ({ data: REGION }),
    'GET /tours': () => buildPageReply([]),
    'POST /route': ({ body }) => ({ data: createRoute(body) }),
    ...handlers,
  });
  rendered.platform.location.emitFix(createPosition(0));
  await pressControl('tab', 'Places');
  return rendered;
}
