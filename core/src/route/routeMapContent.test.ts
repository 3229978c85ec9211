import { createPosition, createRoute } from '../../test/routeBuilders';
import { getRouteMarkers } from './routeMapContent';

test('adjacent pushing sections share one marker in their middle', () => {
  const route = createRoute(
    { waypoints: [createPosition(0), createPosition(1000)] },
    {
      sections: [
        { startM: 0, endM: 600, wayType: 'bikePath', surface: 'paved', network: 'none' },
        { startM: 600, endM: 700, wayType: 'pushing', surface: 'paved', network: 'none' },
        { startM: 700, endM: 1000, wayType: 'pushing', surface: 'cobbles', network: 'none' },
      ],
    },
  );

  expect(getRouteMarkers(route)).toEqual([
    { kind: 'pushing', lat: 52, lon: expect.closeTo(createPosition(800).lon, 5) },
  ]);
});
