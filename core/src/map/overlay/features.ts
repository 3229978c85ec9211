import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';

import { type Coordinates, type Position, toCoordinate } from '../../geometry/position';

export function createPoint(position: Position, properties: GeoJsonProperties): Feature<Point> {
  const geometry: Point = { type: 'Point', coordinates: toCoordinate(position) };
  return { type: 'Feature', geometry, properties };
}

export function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function collectLines(...lines: (Coordinates | undefined)[]): FeatureCollection {
  return collectFeatures(
    lines
      .filter((line): line is Coordinates => line !== undefined && line.length >= 2)
      .map(coordinates => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates },
        properties: {},
      })),
  );
}
