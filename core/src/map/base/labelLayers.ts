import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '../../design/mapColors';
import { interpolateByZoom, matchKinds } from '../expressions';
import { selectTileLayer } from './streetSource';

// The directory names in server/spokeway/maps/glyphs.
const REGULAR_FONT = ['noto-sans-regular'];
export const BOLD_FONT = ['noto-sans-semibold'];

type SymbolPaint = NonNullable<SymbolLayerSpecification['paint']>;

interface SettlementStyle {
  kind: string;
  minzoom: number;
  maxzoom: number;
  isMinor: boolean;
  sizes: Record<number, number>;
}

/** From the lowest placement priority to the highest. */
const SETTLEMENTS: SettlementStyle[] = [
  { kind: 'hamlet', minzoom: 13, maxzoom: 17, isMinor: true, sizes: { 13: 11, 16: 13 } },
  { kind: 'suburb', minzoom: 12, maxzoom: 16, isMinor: true, sizes: { 12: 11, 15: 14 } },
  { kind: 'village', minzoom: 10, maxzoom: 16, isMinor: false, sizes: { 10: 10.5, 15: 15 } },
  { kind: 'town', minzoom: 8, maxzoom: 15, isMinor: false, sizes: { 8: 11, 14: 17 } },
  { kind: 'city', minzoom: 0, maxzoom: 14, isMinor: false, sizes: { 6: 12, 13: 20 } },
];

export function getLabelPaint(color: SymbolPaint['text-color'], colors: MapColors): SymbolPaint {
  return { 'text-color': color, 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.4 };
}

/** The names of waterways, streets, lakes, parks and woods. */
export function buildDetailLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  const lineLayout: SymbolLayerSpecification['layout'] = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-field': ['get', 'name'],
    'text-font': REGULAR_FONT,
    'text-size': interpolateByZoom({ 13: 10, 18: 14 }),
    'text-max-angle': 30,
    'text-pitch-alignment': 'viewport',
  };
  return [
    {
      id: 'waterway-label',
      type: 'symbol',
      ...selectTileLayer('waterway'),
      filter: ['has', 'name'],
      layout: { ...lineLayout, 'text-letter-spacing': 0.08 },
      paint: getLabelPaint(colors.waterLabel, colors),
    },
    {
      id: 'street-label',
      type: 'symbol',
      ...selectTileLayer('road'),
      filter: ['has', 'name'],
      layout: lineLayout,
      paint: getLabelPaint(colors.minorLabel, colors),
    },
    {
      id: 'area-label',
      type: 'symbol',
      ...selectTileLayer('area_label'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': REGULAR_FONT,
        'text-size': interpolateByZoom({ 12: 10.5, 17: 13 }),
        'text-max-width': 7,
        'text-padding': 12,
      },
      paint: getLabelPaint(
        ['case', matchKinds('water'), colors.waterLabel, colors.greenLabel],
        colors,
      ),
    },
  ];
}

export function buildSettlementLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return SETTLEMENTS.map(({ kind, minzoom, maxzoom, isMinor, sizes }) => ({
    id: `settlement-${kind}`,
    type: 'symbol',
    ...selectTileLayer('settlement'),
    filter: matchKinds(kind),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': isMinor ? REGULAR_FONT : BOLD_FONT,
      'text-size': interpolateByZoom(sizes),
      'text-max-width': 8,
      'text-padding': 4,
      // The alternatives let a name move aside for a node badge.
      'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.9,
      'text-allow-overlap': kind === 'city',
    },
    paint: getLabelPaint(isMinor ? colors.minorLabel : colors.label, colors),
  }));
}
