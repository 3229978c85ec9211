export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#FFFFFF',
  raised: '#FFFFFF',
  surface: '#F6F8F8',
  surfaceStrong: '#E8EDED',
  divider: '#DDE3E4',
  controlOutline: '#78848B',
  text: '#14201F',
  textSecondary: '#56626A',
  accent: '#00707A',
  onAccent: '#FFFFFF',
  accentContainer: '#DDF6F3',
  nodeBadge: '#C62F3B',
  onNodeBadge: '#FFFFFF',
  error: '#B3261E',
  errorContainer: '#FCE8E6',
  success: '#1E7A3C',
  warning: '#6E4200',
  warningContainer: '#FFF3DC',
  rating: '#B7791F',
  shadow: '#14201F33',
  scrim: '#14201F80',
  riddenRoute: '#8A969C',
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#101214',
  raised: '#1A1F23',
  surface: '#1A1F23',
  surfaceStrong: '#252C31',
  divider: '#2B3137',
  controlOutline: '#6B7C85',
  text: '#F2F6F6',
  textSecondary: '#A9B6BD',
  accent: '#40E0D0',
  onAccent: '#04222B',
  accentContainer: '#0F3A3C',
  nodeBadge: '#C62F3B',
  onNodeBadge: '#FFFFFF',
  error: '#FF8A80',
  errorContainer: '#3B1D1F',
  success: '#6FD58C',
  warning: '#FFC866',
  warningContainer: '#3A2A0A',
  rating: '#FFC866',
  shadow: '#00000099',
  scrim: '#000000A6',
  riddenRoute: '#6B7C85',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

export const WAY_TYPE_COLORS = {
  bikePath: '#00707A',
  quietRoad: '#40E0D0',
  busyRoad: '#D9A441',
  pushing: '#9B7FD1',
  steps: '#C62F3B',
  ferry: '#5C9EC9',
};

export const SURFACE_COLORS = {
  paved: '#4A7BA6',
  cobbles: '#9B7FD1',
  unpaved: '#B9772E',
  unknown: '#A9B6BD',
};

export const TRANSIT_COLORS = { rail: '#28527A', bus: '#6B4FA0', label: '#FFFFFF' };

export const TOUR_GRADIENTS = [
  ['#00707A', '#19B3A6'],
  ['#2F6B3C', '#7FB069'],
  ['#28527A', '#5C9EC9'],
] as const;

export const ON_TOUR_GRADIENT = '#FFFFFF';

export const PLACE_TINTS = {
  sand: { background: '#F6E9D2', icon: '#96601A' },
  green: { background: '#E0EEDA', icon: '#2F6B3C' },
  blue: { background: '#DCEDF6', icon: '#28527A' },
};
