import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { type ColorScheme, PALETTES } from '../../design/colors';
import { MAP_COLORS } from '../../design/mapColors';
import { BOLD_FONT, getLabelPaint } from '../base/labelLayers';
import { interpolateByZoom } from '../expressions';
import type { OverlayId } from './overlayData';

/** The pixel ratio of the bundled marker images. */
export const MAP_IMAGE_SCALE = 3;

const MAX_CHARACTER_OFFSET_PX = 50;
const ROUTE_WIDTH = interpolateByZoom({ 8: 3.5, 13: 5.5, 17: 9 });
const ROUTE_CASING_WIDTH = interpolateByZoom({ 8: 6, 13: 8.5, 17: 13 });
const IS_VISIBLE_AT_ZOOM: ExpressionSpecification = ['<=', ['get', 'minZoom'], ['zoom']];

type LineLayer = Omit<LineLayerSpecification, 'source'>;
type SymbolLayer = Omit<SymbolLayerSpecification, 'source'>;
type CircleLayer = Omit<CircleLayerSpecification, 'source'>;
export type OverlayLayer = LineLayer | SymbolLayer | CircleLayer;

/** Each overlay is a GeoJSON source. Line layers go below the base style's line anchor. */
export function buildOverlayLayers(colorScheme: ColorScheme): [OverlayId, OverlayLayer[]][] {
  const { accent, riddenRoute, error } = PALETTES[colorScheme];
  const { routeCasing, alternativeRoute } = MAP_COLORS[colorScheme];
  // From bottom to top.
  const layersByOverlay: Record<OverlayId, OverlayLayer[]> = {
    alternatives: [
      createLine('alternatives-casing', routeCasing, ROUTE_CASING_WIDTH),
      createLine('alternatives', alternativeRoute),
    ],
    route: [
      createLine('route-casing', routeCasing, ROUTE_CASING_WIDTH),
      createLine('route', riddenRoute),
      createDirectionArrows(colorScheme),
    ],
    routeTail: [createLine('route-tail', accent)],
    routeHead: [createLine('route-head', accent)],
    closures: [
      createLine('closures-casing', routeCasing, ROUTE_CASING_WIDTH),
      createLine('closures', error),
    ],
    selection: [
      createHalo('selection', accent, 26),
      createDot('selection-dot', accent, routeCasing),
    ],
    // A source of its own: the native SDK holds back all symbols of a source that lacks glyphs.
    placeLabels: [createPlaceLabels(colorScheme)],
    places: [createIcons('places', { 'icon-size': interpolateByZoom({ 10: 0.8, 15: 1 }) })],
    nodes: [createBadges('nodes', [8, 0.6], [14, 1])],
    routeMarkers: [createIcons('route-markers')],
    routeNodes: [
      createThinnedNodeDots(colorScheme),
      createBadges('route-nodes', [8, 0.7], [13, 1]),
    ],
    startNode: [createStartRing(accent, routeCasing)],
    waypoints: [createBadges('waypoints', [8, 0.85], [13, 1.1])],
    highlight: [
      createHalo('highlight-halo', accent, 15),
      createDot('highlight', accent, routeCasing),
    ],
    rider: [createHalo('rider-halo', accent, 32), createRider()],
  };
  return Object.entries(layersByOverlay) as [OverlayId, OverlayLayer[]][];
}

function createLine(id: string, color: string, width = ROUTE_WIDTH): LineLayer {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createDirectionArrows(colorScheme: ColorScheme): SymbolLayer {
  return {
    id: 'route-direction',
    type: 'symbol',
    minzoom: 12,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'icon-image': `direction-${colorScheme}`,
      'icon-size': interpolateByZoom({ 12: 0.5, 17: 0.9 }),
      'icon-ignore-placement': true,
    },
  };
}

function createIcons(id: string, layout: SymbolLayer['layout'] = {}): SymbolLayer {
  return {
    id,
    type: 'symbol',
    filter: IS_VISIBLE_AT_ZOOM,
    layout: {
      'icon-image': ['get', 'image'],
      'icon-padding': 0,
      'symbol-z-order': 'source',
      ...layout,
    },
  };
}

type ZoomStop = [zoom: number, size: number];

function createBadges(id: string, ...sizeStops: [ZoomStop, ZoomStop]): SymbolLayer {
  const sizes = sizeStops.flatMap(([zoom, size]) => [zoom, ['*', size, ['get', 'scale']]]);
  const offsets = [-MAX_CHARACTER_OFFSET_PX, MAX_CHARACTER_OFFSET_PX].flatMap(offsetX => [
    offsetX,
    ['literal', [offsetX, 0]],
  ]);
  return createIcons(id, {
    'icon-allow-overlap': true,
    'icon-size': ['interpolate', ['linear'], ['zoom'], ...sizes],
    // Expressions have no array constructor; this one yields [offsetX, 0].
    'icon-offset': ['interpolate', ['linear'], ['get', 'offsetX'], ...offsets],
  } as SymbolLayer['layout']);
}

/** Marks each node of the route that has no room for its badge at this zoom. */
function createThinnedNodeDots(colorScheme: ColorScheme): CircleLayer {
  const { nodeBadge, onNodeBadge } = PALETTES[colorScheme];
  return {
    id: 'route-node-dots',
    type: 'circle',
    filter: ['all', ['has', 'kind'], ['!', IS_VISIBLE_AT_ZOOM]],
    paint: {
      'circle-color': nodeBadge,
      'circle-radius': 3.5,
      'circle-stroke-color': onNodeBadge,
      'circle-stroke-width': 1.5,
    },
  };
}

function createPlaceLabels(colorScheme: ColorScheme): SymbolLayer {
  const colors = MAP_COLORS[colorScheme];
  return {
    id: 'place-labels',
    type: 'symbol',
    minzoom: 14,
    filter: IS_VISIBLE_AT_ZOOM,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': BOLD_FONT,
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1.5],
      'text-max-width': 8,
      'symbol-z-order': 'source',
    },
    paint: getLabelPaint(colors.label, colors),
  };
}

function createHalo(id: string, color: string, radiusPx: number): CircleLayer {
  return {
    id,
    type: 'circle',
    paint: { 'circle-color': color, 'circle-opacity': 0.25, 'circle-radius': radiusPx },
  };
}

function createDot(id: string, color: string, outlineColor: string): CircleLayer {
  return {
    id,
    type: 'circle',
    paint: {
      'circle-color': color,
      'circle-radius': 6,
      'circle-stroke-color': outlineColor,
      'circle-stroke-width': 3,
    },
  };
}

/** Shows around the badge that is drawn over it. */
function createStartRing(color: string, outlineColor: string): CircleLayer {
  return {
    id: 'start-node',
    type: 'circle',
    paint: {
      'circle-color': color,
      'circle-radius': interpolateByZoom({ 8: 16, 13: 20 }),
      'circle-stroke-color': outlineColor,
      'circle-stroke-width': 1.5,
    },
  };
}

function createRider(): SymbolLayer {
  return {
    id: 'rider',
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'viewport',
      'icon-allow-overlap': true,
      // Otherwise each location fix would make nearby labels fade out and in.
      'icon-ignore-placement': true,
    },
  };
}
