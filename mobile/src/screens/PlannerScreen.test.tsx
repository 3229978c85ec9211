import { processFix } from '@spokeway/core/guidance/guidanceActions';
import { startRide } from '@spokeway/core/guidance/ridePlanSlice';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createPlannerServer, NODES } from '../../../core/test/plannerStore';
import { simulatePath } from '../../../core/test/rideSimulation';
import { createPosition, createRoute } from '../../../core/test/routeBuilders';
import {
  advanceTime,
  CASTLE,
  getMap,
  longPressMap,
  pressControl,
  pressMap,
  renderPlanner,
} from '../../test/renderPlanner';
import { trackRenders } from '../../test/trackRenders';

const [A, B, C] = [createPosition(0, 500), createPosition(3000, 500), createPosition(5000, 500)];
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const SEARCH_LABEL = 'Address, sight or node number';

const getWaypoints = () => getMap().props.content.waypoints;

async function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(200);
  await advanceTime(200);
}

describe('planning on the map', () => {
  test('two long presses show the distance', async () => {
    await renderPlanner();

    await longPressMap(A, B);

    expect(screen.getByLabelText('Distance 3.0 km')).toBeOnTheScreen();
  });

  test('a point outside the region is refused', async () => {
    await renderPlanner();

    await longPressMap({ lat: 48, lon: 11 });

    expect(screen.getByText('Outside the planning area')).toBeOnTheScreen();
  });

  test('a tap far from any node says why nothing was added', async () => {
    await renderPlanner();
    await pressControl('Nodes', 'checkbox');

    await pressMap(C);

    expect(screen.getByText('There is no node within 300 m.')).toBeOnTheScreen();
  });

  test.each([
    ['node', NODES[1], { nodeNumber: 42 }],
    ['place', CASTLE, { placeId: CASTLE.id }],
  ] as const)('the card of a %s makes it the destination', async (kind, feature, expected) => {
    await renderPlanner();
    await longPressMap(A);
    await pressMap(feature, { kind, id: feature.id });

    await pressControl('Use as destination');

    expect(getWaypoints()[1]).toMatchObject({ role: 'destination', ...expected });
  });

  test('a mode that cannot keep the waypoints asks first', async () => {
    await renderPlanner();
    await longPressMap(A, B);

    await pressControl('Sights', 'checkbox');

    expect(screen.getByText('Remove 2 waypoints?')).toBeOnTheScreen();
  });

  test('a failed update shows its notice instead of the elevation chart', async () => {
    const { server } = await renderPlanner();
    await longPressMap(A, B);
    expect(screen.getByTestId('elevation-chart', INCLUDE_HIDDEN)).toBeOnTheScreen();
    delete server.handlers['POST /route'];

    await longPressMap(C);

    expect(screen.getByText('Route could not be updated')).toBeOnTheScreen();
    expect(screen.queryByTestId('elevation-chart', INCLUDE_HIDDEN)).toBeNull();
  });

  test('a route without elevation data says so', async () => {
    const { server } = await renderPlanner();
    server.handlers['POST /route'] = ({ body }) => ({
      data: createRoute(body, { elevation: [], ascentM: null, descentM: null }),
    });

    await longPressMap(A, B);

    expect(screen.getByText('No elevation data for this route')).toBeOnTheScreen();
  });
});

describe('a tap on a node in node mode', () => {
  beforeEach(async () => {
    await renderPlanner();
    await pressControl('Nodes', 'checkbox');
    for (const node of NODES) {
      await pressMap(node, { kind: 'node', id: node.id });
    }
  });

  test('adds it as the destination', () => {
    expect(screen.getByRole('radio', { name: 'Destination' })).toBeChecked();
  });

  test('raises a card that can make it the start', async () => {
    await pressControl('Start', 'radio');

    expect(getWaypoints().map(waypoint => waypoint.nodeNumber)).toEqual([43, 41, 42]);
  });

  test('raises a card whose close button brings the search back', async () => {
    await pressControl('Close');

    expect(screen.getByRole('button', { name: SEARCH_LABEL })).toBeOnTheScreen();
  });

  test('raises a card that closes after 8 s', async () => {
    await advanceTime(8000);

    expect(screen.queryByRole('radio', { name: 'Stopover' })).toBeNull();
  });
});

describe('at a width of 320 pt', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('Save is an icon, which leaves room for Navigate', async () => {
    await renderPlanner();

    await longPressMap(A, B);

    expect(screen.getByRole('button', { name: 'Save' })).not.toHaveTextContent('Save');
  });
});

describe('without dragging', () => {
  beforeEach(async () => {
    await renderPlanner();
    await longPressMap(A, B);
    await pressMap(B, { kind: 'waypoint', index: 1 });
  });

  test('a waypoint moves up the list', async () => {
    await pressControl('Move up');

    expect(getWaypoints()).toMatchObject([B, A]);
  });

  test('a waypoint moves to a tapped position', async () => {
    await pressControl('Move on the map');

    await pressMap(C);

    expect(getWaypoints()).toMatchObject([A, C]);
  });
});

describe('the camera', () => {
  test('fits the first route, with room for the buttons beside it', async () => {
    await renderPlanner();

    await longPressMap(A, B);

    const [{ west, east }] = getMap().props.handle.fitBounds.mock.lastCall;
    expect(west).toBeLessThan(A.lon);
    expect(east - B.lon).toBeCloseTo(A.lon - west, 9);
  });

  test('stays where the rider has moved it', async () => {
    await renderPlanner();
    await longPressMap(A, B);
    fireEvent(getMap(), 'cameraGesture');
    getMap().props.handle.fitBounds.mockClear();

    await longPressMap(C);

    expect(getMap().props.handle.fitBounds).not.toHaveBeenCalled();
  });
});

describe('search', () => {
  const ADDRESS = { kind: 'address', label: 'Mill Lane 4', detail: 'Testville', ...A };
  const NO_IDS = { placeId: null, subcategory: null, nodeId: null, nodeNumber: null };

  async function openSearch(buttonName: string) {
    const rendered = await renderPlanner();
    rendered.server.handlers['GET /geocode'] = ({ params }) => ({
      data: { items: params.q === 'mill' ? [{ ...ADDRESS, ...NO_IDS }] : [] },
    });
    await pressControl(buttonName);
    return rendered;
  }

  test('a result becomes the waypoint that was being chosen', async () => {
    await openSearch('Choose start');
    await typeText('mill');

    await pressControl(/Mill Lane 4/);

    expect(getWaypoints()).toMatchObject([{ role: 'start', label: 'Mill Lane 4' }]);
  });

  test('says when nothing matches', async () => {
    await openSearch(SEARCH_LABEL);

    await typeText('xyz');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('a keystroke does not render the previous results', async () => {
    await openSearch(SEARCH_LABEL);
    await typeText('mill');
    const hasRendered = trackRenders(() => screen.getByText('Mill Lane 4'));

    fireEvent.changeText(screen.getByRole('searchbox'), 'mill l');

    expect(hasRendered()).toBe(false);
  });

  test('my location becomes the start', async () => {
    const { platform } = await openSearch('Choose start');
    platform.location.emitFix(A);

    await pressControl('My location');

    expect(getWaypoints()).toMatchObject([A]);
  });
});

test('a plan with only a destination can start at the position of the rider', async () => {
  const { platform } = await renderPlanner();
  platform.location.emitFix(A);
  await pressMap(CASTLE, { kind: 'place', id: CASTLE.id });
  await pressControl('Use as destination');

  await pressControl('Start at my location');

  expect(getWaypoints()).toMatchObject([A, { placeId: CASTLE.id }]);
});

describe.each([
  ['the map', getMap],
  ['the waypoint list', () => screen.getAllByTestId('waypoint', INCLUDE_HIDDEN)[0]],
  ['the node sequence', () => screen.getByLabelText(/41, 42, 43/, INCLUDE_HIDDEN)],
])('%s', (_, query) => {
  let store;

  beforeEach(async () => {
    const server = createPlannerServer();
    server.handlers['GET /geocode'] = () => ({ data: { items: [] } });
    server.handlers['POST /route'] = ({ body }) => ({
      data: createRoute(body, { nodes: NODES.map((node, distM) => ({ ...node, distM })) }),
    });
    ({ store } = await renderPlanner(server));
    await longPressMap(A, B);
  });

  test('renders for a new route', async () => {
    const hasRendered = trackRenders(query);

    await longPressMap(C);

    expect(hasRendered()).toBe(true);
  });

  test('does not render while the rider types a search', async () => {
    await pressControl(SEARCH_LABEL);
    const hasRendered = trackRenders(query);

    await typeText('mill');

    expect(hasRendered()).toBe(false);
  });

  test('does not render for the fixes of a ride', async () => {
    const route = createRoute({ waypoints: [createPosition(0), createPosition(1000)] });
    await act(async () => store.dispatch(startRide({ title: 'Ride', route })));
    const hasRendered = trackRenders(query);

    for (const fix of simulatePath([
      [0, 0],
      [100, 0],
    ])) {
      await act(async () => store.dispatch(processFix(fix)));
    }

    expect(hasRendered()).toBe(false);
  });
});

test('a denied location permission is explained', async () => {
  const { platform } = await renderPlanner();
  platform.location.permission = 'denied';

  await pressControl('Show my location');

  expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
});

test('a map style that is not configured says so', async () => {
  await renderPlanner();
  await pressControl('Map style');

  await pressControl(/City map/, 'radio');

  expect(screen.getByText('City map is not set up for this region.')).toBeOnTheScreen();
});

test('the offline state explains why planning pauses', async () => {
  const { platform } = await renderPlanner();

  act(() => platform.connectivity.setIsOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('a retry opens the map once the server answers', async () => {
  const server = createPlannerServer();
  const { 'GET /region': getRegion } = server.handlers;
  delete server.handlers['GET /region'];
  await renderPlanner(server);
  server.handlers['GET /region'] = getRegion;

  await pressControl('Retry');

  expect(getMap()).toBeOnTheScreen();
});

test('nodes that failed to load appear once the server answers', async () => {
  const server = createPlannerServer();
  const { 'GET /nodes': listNodes } = server.handlers;
  delete server.handlers['GET /nodes'];
  await renderPlanner(server);
  server.handlers['GET /nodes'] = listNodes;

  await advanceTime(11_000);

  expect(getMap().props.content.nodes).toEqual(NODES);
});
