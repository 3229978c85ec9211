import type { Route } from '../api/generated';
import type { Formatters } from '../format/createFormatters';

export type ElevationProfile = Route['elevation'];

/** Keeps a flat route from looking hilly. */
const MIN_ELEVATION_SPAN_M = 50;
const ELEVATION_STEP_M = 10;
const TICK_INTERVALS_M = [100, 200, 500, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5, 5e5];
const MIN_TICK_SPACING_PX = 64;
/** A tick closer than this to the right edge has no room for its label. */
const TICK_END_MARGIN_PX = 20;

export interface ChartSize {
  width: number;
  height: number;
}

export interface ChartScale extends ChartSize {
  lengthM: number;
  minElevationM: number;
  maxElevationM: number;
}

export interface ChartGeometry extends ChartScale {
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  ticks: { distM: number; x: number }[];
}

export interface ChartPoint {
  distM: number;
  eleM: number;
  x: number;
  y: number;
}

/** The lowest and highest sample of a non-empty profile. */
export function getElevationRange(profile: ElevationProfile): { lowM: number; highM: number } {
  const elevationsM = profile.map(sample => sample.eleM);
  return {
    lowM: elevationsM.reduce((lowM, eleM) => Math.min(lowM, eleM)),
    highM: elevationsM.reduce((highM, eleM) => Math.max(highM, eleM)),
  };
}

function getScale(profile: ElevationProfile, size: ChartSize): ChartScale {
  const { lowM, highM } = getElevationRange(profile);
  const minElevationM = (Math.ceil(lowM / ELEVATION_STEP_M) - 1) * ELEVATION_STEP_M;
  const maxElevationM = Math.max(
    Math.ceil(highM / ELEVATION_STEP_M) * ELEVATION_STEP_M,
    minElevationM + MIN_ELEVATION_SPAN_M,
  );
  return { ...size, lengthM: profile.at(-1)!.distM || 1, minElevationM, maxElevationM };
}

function projectSample(scale: ChartScale, { distM, eleM }: ElevationProfile[number]): ChartPoint {
  const spanM = scale.maxElevationM - scale.minElevationM;
  return {
    distM,
    eleM,
    x: (distM / scale.lengthM) * scale.width,
    y: ((scale.maxElevationM - eleM) / spanM) * scale.height,
  };
}

function getTicks({ lengthM, width }: ChartScale): ChartGeometry['ticks'] {
  const pixelsPerMeter = width / lengthM;
  const intervalM =
    TICK_INTERVALS_M.find(candidateM => candidateM * pixelsPerMeter >= MIN_TICK_SPACING_PX) ??
    lengthM;
  const tickCount = Math.floor((width - TICK_END_MARGIN_PX) / pixelsPerMeter / intervalM) + 1;
  return Array.from({ length: tickCount }, (_, index) => ({
    distM: index * intervalM,
    x: index * intervalM * pixelsPerMeter,
  }));
}

/** Lays out a non-empty profile, with about one path vertex per pixel at most. */
export function getChartGeometry(profile: ElevationProfile, size: ChartSize): ChartGeometry {
  const scale = getScale(profile, size);
  const stride = Math.ceil(profile.length / size.width);
  const vertices = profile
    .filter((_, index) => index % stride === 0 || index === profile.length - 1)
    .map(sample => projectSample(scale, sample))
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const linePath = `M${vertices.join('L')}`;
  return {
    ...scale,
    linePath,
    areaPath: `${linePath}V${size.height}H0Z`,
    ticks: getTicks(scale),
  };
}

/** The sample nearest to the horizontal pixel offset `x`. */
export function findChartPoint(
  profile: ElevationProfile,
  scale: ChartScale,
  x: number,
): ChartPoint {
  const distM = (x / scale.width) * scale.lengthM;
  const nearestSample = profile.reduce((nearest, sample) =>
    Math.abs(sample.distM - distM) < Math.abs(nearest.distM - distM) ? sample : nearest,
  );
  return projectSample(scale, nearestSample);
}

/** Ticks fall on round distances, so whole kilometres need no decimal. */
export function formatTick({ formatDistance, formatInteger }: Formatters, distM: number): string {
  if (distM === 0) {
    return '0';
  }
  return distM % 1000 === 0 ? `${formatInteger(distM / 1000)} km` : formatDistance(distM);
}
