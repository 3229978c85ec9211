import * as icons from '@mdi/js';
import { PALETTES, PLACE_TINTS } from '@spokeway/core/design/colors';
import { MAP_COLORS } from '@spokeway/core/design/mapColors';
import { route } from '@spokeway/core/i18n/translations/en/route';
import { getPlaceIcon } from '@spokeway/core/places/placeIcons';

const { accent, nodeBadge, onNodeBadge: white, shadow, error, warning } = PALETTES.light;
const SHADOW_STYLE = `filter: drop-shadow(0 0.5px 0.8px ${shadow})`;
const DIGITS = [...'0123456789'];

/** `body` is SVG whose origin is the image's center. */
export interface MarkerImage {
  name: string;
  width: number;
  height: number;
  body: string;
}

function drawDisc(name: string, radius: number, fill: string, ring: string, content = '') {
  const body = `
    <circle r="${radius}" fill="${ring}" style="${SHADOW_STYLE}" />
    <circle r="${radius - 2}" fill="${fill}" />${content}`;
  return { name, width: 2 * radius + 4, height: 2 * radius + 4, body };
}

function drawIcon(iconName: string, size: number, color: string): string {
  const exportName = `mdi-${iconName}`.replace(/-(.)/g, (_, letter: string) =>
    letter.toUpperCase(),
  );
  const path = icons[exportName as keyof typeof icons];
  if (!path) {
    throw new Error(`@mdi/js has no icon named "${iconName}"`);
  }
  return `<path d="${path}" fill="${color}" transform="scale(${size / 24}) translate(-12 -12)" />`;
}

function drawCharacter(colorName: string, color: string, character: string): MarkerImage {
  const font = 'font: 700 13px Inter, sans-serif; font-variant-numeric: tabular-nums';
  return {
    name: `character-${colorName}-${character.toLowerCase()}`,
    width: 12,
    height: 14,
    body: `<text y="4.7" text-anchor="middle" fill="${color}" style="${font}">${character}</text>`,
  };
}

function drawDirectionArrow(colorScheme: string, color: string): MarkerImage {
  const body = `<path d="M-1.5 -3 L1.5 0 L-1.5 3" fill="none" stroke="${color}" stroke-width="2"
    stroke-linecap="round" stroke-linejoin="round" />`;
  return { name: `direction-${colorScheme}`, width: 8, height: 10, body };
}

function drawRouteMarker(kind: string, iconName: string, color: string): MarkerImage {
  return drawDisc(`marker-${kind}`, 12, white, color, drawIcon(iconName, 15, color));
}

function drawPlace(subcategory: string): MarkerImage {
  const { icon, tint } = getPlaceIcon(subcategory);
  return drawDisc(`place-${icon}`, 12, PLACE_TINTS[tint].icon, white, drawIcon(icon, 13, white));
}

// Square, so that a stopover's number differs from a node's by more than its color.
const WAYPOINT: MarkerImage = {
  name: 'waypoint',
  width: 32,
  height: 32,
  body: `<rect x="-13" y="-13" width="26" height="26" rx="8" fill="${accent}" stroke="${white}"
    stroke-width="2" style="${SHADOW_STYLE}" />`,
};

export const MARKER_IMAGES: MarkerImage[] = [
  drawDisc('node', 13, white, nodeBadge),
  drawDisc('route-node', 15, nodeBadge, white),
  WAYPOINT,
  drawDisc('rider-dot', 10, accent, white),
  drawDisc('rider-arrow', 21, white, white, drawIcon('navigation', 28, accent)),
  drawRouteMarker('ferry', 'ferry', PLACE_TINTS.blue.icon),
  drawRouteMarker('steps', 'stairs', warning),
  drawRouteMarker('pushing', 'walk', warning),
  drawDisc('marker-closure', 13, error, white, drawIcon('minus-thick', 17, white)),
  ...DIGITS.map(digit => drawCharacter('red', nodeBadge, digit)),
  ...[...DIGITS, 'A', 'B'].map(character => drawCharacter('white', white, character)),
  ...Object.entries(MAP_COLORS).map(([colorScheme, colors]) =>
    drawDirectionArrow(colorScheme, colors.routeCasing),
  ),
  ...Object.keys(route.subcategory).map(drawPlace),
];
