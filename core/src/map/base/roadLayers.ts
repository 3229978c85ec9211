import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '../../design/mapColors';
import { interpolateByZoom, matchKinds } from '../expressions';
import { selectTileLayer } from './streetSource';

const WIDTH_BASE = 1.5;

interface LineStyle {
  kind: string;
  color: keyof MapColors;
  widthsByZoom: Record<number, number>;
  dashes?: number[];
}

interface RoadStyle extends LineStyle {
  casingColor: keyof MapColors;
}

const STREET = { color: 'street', casingColor: 'streetCasing' } as const;
const MAIN_ROAD = { color: 'mainRoad', casingColor: 'mainRoadCasing' } as const;
const MOTORWAY = { color: 'motorway', casingColor: 'mainRoadCasing' } as const;

// Each list runs from bottom to top.
const LINES_BELOW_ROADS: LineStyle[] = [
  { kind: 'ferry', color: 'ferry', widthsByZoom: { 11: 1, 18: 2.5 }, dashes: [3, 2] },
  { kind: 'tunnel', color: 'rail', widthsByZoom: { 11: 0.6, 14: 1.5, 18: 5 }, dashes: [2, 2] },
  { kind: 'path', color: 'path', widthsByZoom: { 13: 0.4, 15: 0.9, 18: 2 }, dashes: [2.5, 2] },
  { kind: 'track', color: 'path', widthsByZoom: { 12: 0.4, 15: 1.2, 18: 3 }, dashes: [5, 2] },
];

const ROADS: RoadStyle[] = [
  { kind: 'service', ...STREET, widthsByZoom: { 13: 0.6, 15: 2, 18: 9 } },
  { kind: 'street', ...STREET, widthsByZoom: { 11: 0.5, 13: 1.6, 15: 4.5, 18: 18 } },
  { kind: 'tertiary', ...STREET, widthsByZoom: { 10: 0.8, 13: 2.8, 15: 6, 18: 22 } },
  { kind: 'ramp', ...MOTORWAY, widthsByZoom: { 11: 0.6, 13: 1.6, 15: 4, 18: 15 } },
  { kind: 'secondary', ...MAIN_ROAD, widthsByZoom: { 9: 0.8, 13: 3, 15: 6.5, 18: 24 } },
  { kind: 'primary', ...MAIN_ROAD, widthsByZoom: { 8: 0.8, 13: 3.4, 15: 7, 18: 26 } },
  { kind: 'motorway', ...MOTORWAY, widthsByZoom: { 6: 0.8, 13: 3.6, 15: 7.5, 18: 28 } },
];

const LINES_ABOVE_ROADS: LineStyle[] = [
  { kind: 'tram', color: 'rail', widthsByZoom: { 13: 0.4, 18: 1.5 } },
  { kind: 'rail', color: 'rail', widthsByZoom: { 8: 0.6, 13: 1.1, 18: 2.5 } },
  { kind: 'cycleway', color: 'bikePath', widthsByZoom: { 12: 0.4, 14: 1, 16: 1.8, 18: 4 } },
];

export function buildRoadLayers(colors: MapColors): LineLayerSpecification[] {
  return [
    ...LINES_BELOW_ROADS.map(line => buildLineLayer(line, colors)),
    ...ROADS.map(road => buildCasingLayer(road, colors)),
    ...[...ROADS, ...LINES_ABOVE_ROADS].map(line => buildLineLayer(line, colors)),
  ];
}

export function buildNetworkLayer(colors: MapColors): LineLayerSpecification {
  return {
    id: 'node-network',
    type: 'line',
    ...selectTileLayer('network'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': colors.nodeNetwork,
      'line-width': interpolateByZoom({ 8: 0.8, 11: 1.5, 14: 2.6, 18: 6 }, WIDTH_BASE),
    },
  };
}

function buildLineLayer(line: LineStyle, colors: MapColors): LineLayerSpecification {
  return {
    id: `road-${line.kind}`,
    type: 'line',
    ...selectTileLayer('road'),
    filter: matchKinds(line.kind),
    layout: { 'line-cap': line.dashes ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': colors[line.color],
      'line-width': interpolateByZoom(line.widthsByZoom, WIDTH_BASE),
      ...(line.dashes && { 'line-dasharray': line.dashes }),
    },
  };
}

function buildCasingLayer(road: RoadStyle, colors: MapColors): LineLayerSpecification {
  const casingWidths = Object.entries(road.widthsByZoom).map(([zoom, width]) => [
    zoom,
    width + Math.min(width / 2, 2),
  ]);
  return {
    ...buildLineLayer(
      { kind: road.kind, color: road.casingColor, widthsByZoom: Object.fromEntries(casingWidths) },
      colors,
    ),
    id: `road-${road.kind}-casing`,
  };
}
