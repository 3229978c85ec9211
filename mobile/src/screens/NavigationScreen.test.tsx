import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { api } from '@spokeway/core/api/generated';
import type { RidePlan } from '@spokeway/core/guidance/ridePlan';
import { createManeuver } from '@spokeway/core/guidance/track';
import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { createLineRoute, type Point, simulatePath } from '../../../core/test/rideSimulation';
import { createNode, createPosition } from '../../../core/test/routeBuilders';
import { createFakePlatform } from '../../test/fakePlatform';
import { pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/renderWithProviders';
import { trackRenders } from '../../test/trackRenders';
import { Button } from '../components/common/Button';
import { RideLayout } from '../components/guidance/RideLayout';
import { useStartRide } from '../components/guidance/useStartRide';
import { NavigationScreen } from './NavigationScreen';

const LINE: Point[] = [
  [0, 0],
  [500, 0],
  [500, -500],
];
const PLAN: RidePlan = {
  title: 'Orchard tour',
  tourId: 'tour-1',
  route: createLineRoute(LINE, {
    maneuvers: [{ ...createManeuver('right', 500), nodeNumber: 42 }],
    nodes: [
      { ...createNode(42, createPosition(500)), distM: 500 },
      { ...createNode(40, createPosition(500, -500)), distM: 1000 },
    ],
    sections: [
      { startM: 0, endM: 1000, wayType: 'bikePath', surface: 'paved', network: 'tourist' },
    ],
  }),
};

const Stack = createNativeStackNavigator();

function StartScreen({ plan }: { plan: RidePlan }) {
  const startRide = useStartRide();
  return <Button label="Navigate" onPress={() => startRide(plan)} />;
}

function renderApp(platform = createFakePlatform(), plan = PLAN) {
  return renderWithProviders(
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <RideLayout routeName={state.routes[state.index].name}>{children}</RideLayout>
      )}
    >
      <Stack.Screen name="Start">{() => <StartScreen plan={plan} />}</Stack.Screen>
      <Stack.Screen name="Navigation" component={NavigationScreen} />
      <Stack.Screen name="Departures">{() => <Text>Departures</Text>}</Stack.Screen>
    </Stack.Navigator>,
    { platform },
  );
}

async function startRide(platform = createFakePlatform(), plan = PLAN) {
  const { store } = await renderApp(platform, plan);
  await pressButton('Navigate');
  let startMs = 0;
  async function ridePath(...points: Point[]) {
    const fixes = simulatePath(points, { startMs });
    startMs = fixes.at(-1).timestampMs + 1000;
    await act(async () => fixes.forEach(platform.location.emitFix));
  }
  return { platform, ridePath, store };
}

function createDeniedPlatform() {
  const platform = createFakePlatform();
  platform.location.permission = 'denied';
  return platform;
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const countRunningServices = (platform: ReturnType<typeof createFakePlatform>) => [
  platform.location.getWatcherCount(),
  platform.foregroundService.runningCount,
  platform.keepAwake.runningCount,
];

test('shows the next maneuver, its distance and the next node', async () => {
  const { ridePath } = await startRide();

  await ridePath([0, 0], [270, 0]);

  expect(screen.getByText('230 m')).toBeOnTheScreen();
  expect(screen.getByText('Turn right at node 42')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Node 40' })).toBeOnTheScreen();
});

test('the open menu adds to the bottom inset of the map', async () => {
  const { ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);
  const collapsedInset = screen.getByTestId('map').props.insets.bottom;

  await pressButton('Open the ride menu');

  expect(screen.getByTestId('map').props.insets.bottom).toBeGreaterThan(collapsedInset);
});

test('a fix moves the rider without rendering the map', async () => {
  const { ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);
  const { props } = screen.getByTestId('map');

  await ridePath([50, 0], [100, 0]);

  expect(screen.getByTestId('map').props).toBe(props);
  expect(props.handle.updateLiveContent).toHaveBeenLastCalledWith({
    rider: expect.objectContaining({ headingDeg: expect.closeTo(90) }),
    riddenFraction: expect.closeTo(0.1),
  });
});

test.each([
  { part: 'the menu', text: 'Get home by train', isExpectedToRender: false },
  { part: 'a notice', text: 'Bridge works', isExpectedToRender: false },
  { part: 'the figures', text: 'Remaining', isExpectedToRender: true },
])('a fix renders $part: $isExpectedToRender', async ({ text, isExpectedToRender }) => {
  const { ridePath } = await startRide(undefined, { ...PLAN, warnings: ['Bridge works'] });
  await ridePath([0, 0], [50, 0]);
  const hasRendered = trackRenders(() => screen.getByText(text, { includeHiddenElements: true }));

  await ridePath([50, 0], [100, 0]);

  expect(hasRendered()).toBe(isExpectedToRender);
});

test('the camera stops following after a gesture, until Recentre', async () => {
  const { ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);
  const { moveCamera } = screen.getByTestId('map').props.handle;
  fireEvent(screen.getByTestId('map'), 'cameraGesture');
  moveCamera.mockClear();
  await ridePath([50, 0], [100, 0]);

  await pressButton('Recentre');

  expect(moveCamera).toHaveBeenCalledTimes(1);
});

test('the camera does not move while the app is in the background', async () => {
  const { ridePath, store } = await startRide();
  await ridePath([0, 0], [50, 0]);
  await act(async () => store.dispatch(api.internalActions.onFocusLost()));
  const { moveCamera } = screen.getByTestId('map').props.handle;
  moveCamera.mockClear();

  await ridePath([50, 0], [100, 0]);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('offline, the map uses the street style, which an offline map holds', async () => {
  const { platform, store } = await startRide();
  await act(async () => store.dispatch(updateSettings({ defaultMapStyle: 'aerial' })));

  await act(async () => platform.connectivity.setIsOnline(false));

  expect(screen.getByTestId('map').props.mapStyle).toBe('street');
});

test('muting silences the prompts', async () => {
  const { platform, ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);
  platform.speech.speak.mockClear();

  await pressButton('Mute voice');
  await ridePath([50, 0], [500, 0]);

  expect(platform.speech.speak).not.toHaveBeenCalled();
});

test('the voice continues behind another screen', async () => {
  const { platform, ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);

  await pressButton('Departures nearby');
  await ridePath([50, 0], [500, 0]);

  expect(platform.speech.speak).toHaveBeenLastCalledWith(
    'At node 42 turn right, then follow 40',
    'en',
  );
});

test('10 s without a fix shows the weak-signal notice', async () => {
  const { ridePath } = await startRide();
  await ridePath([0, 0], [50, 0]);

  await advanceTime(10_000);

  expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
});

test('a bare line says that it has no directions', async () => {
  await startRide(undefined, { title: 'Track', route: createLineRoute(LINE) });

  expect(screen.getByText(/no turn directions/)).toBeOnTheScreen();
});

describe('without the location permission', () => {
  test('the route is shown without tracking, with a link to Settings', async () => {
    const { platform } = await startRide(createDeniedPlatform());

    await pressButton('Open Settings');

    expect(screen.getByTestId('map').props.content.routeLine).toHaveLength(LINE.length);
    expect(platform.location.getWatcherCount()).toBe(0);
    expect(platform.location.openSettings).toHaveBeenCalled();
  });

  test('granting it in Settings starts tracking', async () => {
    const { platform } = await startRide(createDeniedPlatform());

    platform.location.permission = 'granted';
    await advanceTime(1000);

    expect(countRunningServices(platform)).toEqual([1, 1, 1]);
  });
});

describe('ending', () => {
  test('the Android back button asks first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { platform } = await startRide();

    await act(async () => addListener.mock.calls.at(-1)[1]());

    expect(screen.getByText('End this ride?')).toBeOnTheScreen();
    expect(countRunningServices(platform)).toEqual([1, 1, 1]);
  });

  test('confirming stops location, the service and keep-awake', async () => {
    const { platform, ridePath } = await startRide();
    await ridePath([0, 0], [50, 0]);
    await pressButton('End ride');

    await act(async () => fireEvent.press(screen.getByText('End ride')));

    expect(countRunningServices(platform)).toEqual([0, 0, 0]);
  });

  test('arriving shows the summary', async () => {
    const { ridePath } = await startRide();

    await ridePath(...LINE);

    expect(screen.getByText('You made it!')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average 18 km/h')).toBeOnTheScreen();
    expect(screen.getByText('2 nodes passed')).toBeOnTheScreen();
    expect(screen.getByText('How was the tour?')).toBeOnTheScreen();
  });
});

test('after a restart, the ride can be resumed', async () => {
  const { platform, ridePath } = await startRide();
  await ridePath([0, 0], [300, 0]);
  await advanceTime(100);
  screen.unmount();
  await renderApp(platform);

  await pressButton('Resume ride');

  expect(screen.getByLabelText(/^Remaining 7\d0 m/)).toBeOnTheScreen();
  expect(countRunningServices(platform)).toEqual([1, 1, 1]);
});
