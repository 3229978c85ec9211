import { createLocationService } from './createLocationService';

function createService(permission = 'granted') {
  const stopWatch = jest.fn();
  const watchPosition = jest.fn(() => stopWatch);
  const service = createLocationService({
    requestPermission: async () => permission,
    openSettings: async () => {},
    watchPosition,
  });
  function emitPosition(coords = {}, timestamp = Date.now()) {
    const [onPosition] = watchPosition.mock.lastCall;
    onPosition({
      coords: { latitude: 51.5, longitude: 7.2, accuracy: 5, heading: 90, speed: 4, ...coords },
      timestamp,
    });
  }
  return { service, emitPosition, stopWatch, watchPosition };
}

test('reports the negative heading and speed of iOS as unknown', () => {
  const { service, emitPosition } = createService();
  const onFix = jest.fn();
  service.watchFixes(onFix, jest.fn());

  emitPosition({ heading: -1, speed: -1 });

  expect(onFix.mock.lastCall[0]).toMatchObject({ headingDeg: null, speedMps: null });
});

test('serves two watchers from one watch', () => {
  const { service, watchPosition } = createService();

  service.watchFixes(jest.fn(), jest.fn());
  service.watchFixes(jest.fn(), jest.fn());

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('a single fix does not end a running watch', async () => {
  const { service, emitPosition, stopWatch } = createService();
  service.watchFixes(jest.fn(), jest.fn());

  const result = service.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);
  emitPosition();

  expect(await result).toMatchObject({ fix: { lat: 51.5, lon: 7.2 } });
  expect(stopWatch).not.toHaveBeenCalled();
});

test('stops the receiver when no fix arrives within 15 s', async () => {
  const { service, stopWatch } = createService();

  const result = service.getCurrentFix();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ failure: 'unavailable' });
  expect(stopWatch).toHaveBeenCalled();
});

test('starts no watch without the permission', async () => {
  const { service, watchPosition } = createService('denied');

  expect(await service.getCurrentFix()).toEqual({ failure: 'denied' });
  expect(watchPosition).not.toHaveBeenCalled();
});

test('skips a cached fix that is older than 2 minutes', async () => {
  const { service, emitPosition } = createService();
  const result = service.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);

  emitPosition({ latitude: 48 }, Date.now() - 120_001);
  emitPosition({ latitude: 51.5 }, Date.now() - 120_000);

  expect(await result).toMatchObject({ fix: { lat: 51.5 } });
});

test('waits for a fix after a transient POSITION_UNAVAILABLE error', async () => {
  const { service, emitPosition, watchPosition } = createService();
  const result = service.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);
  const [, onError] = watchPosition.mock.lastCall;

  onError({ code: 2 });
  emitPosition();

  expect(await result).toMatchObject({ fix: { lat: 51.5 } });
});

test('a watcher does not receive a stale cached fix', () => {
  const { service, emitPosition } = createService();
  const onFix = jest.fn();
  service.watchFixes(onFix, jest.fn());

  emitPosition({}, Date.now() - 120_001);

  expect(onFix).not.toHaveBeenCalled();
});

test('a device clock that runs ahead delays the fix by one position only', async () => {
  const { service, emitPosition } = createService();
  const result = service.getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);

  emitPosition({}, Date.now() - 301_000);
  emitPosition({}, Date.now() - 300_000);

  expect(await result).toHaveProperty('fix');
});
