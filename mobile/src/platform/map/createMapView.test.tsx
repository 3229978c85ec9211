import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { MapViewHandle, MapViewProps } from '@spokeway/core/map/mapViewProps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { createMapView } from './createMapView';

// Each of the library's components becomes a host element of the same name.
jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  Images: 'Images',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  PointAnnotation: 'PointAnnotation',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

const POSITION = { lat: 51.5, lon: 7 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 800 } } };

async function renderMap(props: Partial<MapViewProps> = {}, token: string | null = 'pk.test') {
  const MapView = createMapView({ apiUrl: 'https://api.example', mapboxAccessToken: token });
  await renderWithProviders(
    <MapView
      accessibilityLabel="Map"
      mapStyle="street"
      colorScheme="light"
      initialBounds={{ west: 6, south: 51, east: 8, north: 52 }}
      insets={{ top: 0, right: 0, bottom: 0, left: 0 }}
      content={{}}
      {...props}
    />,
  );
}

async function layOutMap() {
  fireEvent(screen.getByText('© OpenStreetMap'), 'layout', LAYOUT_EVENT);
  return screen.findByLabelText('Map');
}

function getElement(type: string, id?: string) {
  return screen.root.find(element => element.type === type && element.props.id === id);
}

beforeEach(jest.clearAllMocks);
afterEach(jest.restoreAllMocks);

test('explains a missing token and leaves the SDK alone', async () => {
  await renderMap({}, null);

  expect(screen.getByText('This build of the app has no Mapbox access token.')).toBeOnTheScreen();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('turns telemetry off', async () => {
  await renderMap();
  await layOutMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a camera move before the first layout becomes the initial camera', async () => {
  const ref = createRef<MapViewHandle>();
  await renderMap({ ref });

  ref.current!.moveCamera({ center: POSITION, zoom: 15 });
  await layOutMap();

  expect(getElement('Camera').props.defaultSettings).toMatchObject({
    centerCoordinate: [7, 51.5],
    zoomLevel: 15,
  });
});

test('a location fix reaches its source without rendering the map', async () => {
  const ref = createRef<MapViewHandle>();
  await renderMap({ ref });
  const mapPropsBefore = (await layOutMap()).props;

  act(() => ref.current!.updateLiveContent({ rider: { ...POSITION, headingDeg: 90 } }));

  expect(getElement('ShapeSource', 'rider').props.shape.features).toHaveLength(1);
  expect(screen.getByLabelText('Map').props).toBe(mapPropsBefore);
});

test('a press on a node reports the node', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress, content: { nodes: [{ ...POSITION, id: 'n1', number: 41 }] } });
  await layOutMap();
  const { shape, onPress: pressSource } = getElement('ShapeSource', 'nodes').props;

  pressSource({ features: shape.features, coordinates: { latitude: 51.5, longitude: 7 } });

  expect(onPress).toHaveBeenCalledWith(POSITION, { kind: 'node', id: 'n1' });
});

test.each([
  ['ios', 20],
  ['android', 60],
] as const)('the hit box on %s is %d wide at a pixel ratio of 3', async (system, expectedWidth) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await renderMap();
  await layOutMap();

  expect(getElement('ShapeSource', 'nodes').props.hitbox.width).toBe(expectedWidth);
});

test('gestures neither rotate nor tilt the map', async () => {
  await renderMap();

  expect((await layOutMap()).props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});
