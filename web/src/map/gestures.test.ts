import { handlePresses } from './gestures';

function createPressableMap() {
  const handlers = {};
  const map = { on: (type, handler) => (handlers[type] = handler) };
  const onLongPress = jest.fn();
  handlePresses(map, {}, () => ({ onLongPress }));
  const emitEvent = (type, timeStamp) =>
    handlers[type]({ lngLat: { lat: 51, lng: 7 }, originalEvent: { button: 0, timeStamp } });
  return { emitEvent, onLongPress };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [499, 0],
  [500, 1],
])(
  'a release after %d ms, handled before the timer, gives %d long presses',
  (durationMs, count) => {
    const { emitEvent, onLongPress } = createPressableMap();

    emitEvent('mousedown', 0);
    emitEvent('mouseup', durationMs);
    jest.runAllTimers();

    expect(onLongPress).toHaveBeenCalledTimes(count);
  },
);

test('a release after the timer does not repeat the long press', () => {
  const { emitEvent, onLongPress } = createPressableMap();

  emitEvent('mousedown', 0);
  jest.runAllTimers();
  emitEvent('mouseup', 800);

  expect(onLongPress).toHaveBeenCalledTimes(1);
});
