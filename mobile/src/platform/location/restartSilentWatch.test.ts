import { restartSilentWatch, WATCH_TIMEOUT_MS } from './restartSilentWatch';

function startWatch() {
  const stopNativeWatch = jest.fn();
  const watchPosition = jest.fn(() => stopNativeWatch);
  const stopWatch = restartSilentWatch(watchPosition)(jest.fn(), jest.fn());
  return { stopNativeWatch, stopWatch, watchPosition };
}

test('replaces a watch that delivers no position', () => {
  const { stopNativeWatch, watchPosition } = startWatch();

  jest.advanceTimersByTime(WATCH_TIMEOUT_MS);

  expect(stopNativeWatch).toHaveBeenCalledTimes(1);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test('a position postpones the restart', () => {
  const { watchPosition } = startWatch();
  const [onPosition] = watchPosition.mock.lastCall;

  jest.advanceTimersByTime(WATCH_TIMEOUT_MS - 1);
  onPosition({});
  jest.advanceTimersByTime(WATCH_TIMEOUT_MS - 1);

  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('stopping after a restart leaves no watch running', () => {
  const { stopNativeWatch, stopWatch, watchPosition } = startWatch();
  jest.advanceTimersByTime(WATCH_TIMEOUT_MS);

  stopWatch();
  jest.advanceTimersByTime(WATCH_TIMEOUT_MS);

  expect(watchPosition).toHaveBeenCalledTimes(2);
  expect(stopNativeWatch).toHaveBeenCalledTimes(2);
});
