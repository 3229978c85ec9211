import { usePlanCamera } from '@spokeway/core/planner/usePlanCamera';
import { act, renderHook } from '@testing-library/react-native';

const CONTENT = {
  routeLine: [
    [7, 51.5],
    [7.1, 51.6],
  ],
};
const DISTANT_CAMERA = { center: { lat: 51.55, lon: 7.05 }, zoom: 7 };

const createViewport = bottom => ({
  size: { width: 390, height: 800 },
  insets: { top: 0, right: 0, bottom, left: 0 },
});

test('a sheet that grows during a fit causes another fit', () => {
  const mapRef = { current: { fitBounds: jest.fn() } };
  const { result, rerender } = renderHook(
    viewport => usePlanCamera(mapRef, CONTENT, viewport, 'focus'),
    { initialProps: createViewport(200) },
  );
  result.current.onCameraIdle(DISTANT_CAMERA);
  act(() => jest.runOnlyPendingTimers());

  rerender(createViewport(400));
  act(() => jest.runOnlyPendingTimers());

  expect(mapRef.current.fitBounds).toHaveBeenCalledTimes(2);
});
