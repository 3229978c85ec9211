import type { Feature, Point } from 'geojson';

import { getDistanceM, type Position, toPosition } from '../../geometry/position';
import type { MapFeatureRef } from '../mapViewProps';
import type { OverlayId } from './overlayData';

export const PRESSABLE_OVERLAY_IDS: OverlayId[] = ['places', 'nodes', 'routeNodes', 'waypoints'];

/** The side of the square around a press in which markers are hit. A marker adds its own size. */
export const HIT_BOX_PX = 20;

/** Of the rendered features around a press: a waypoint if there is one, else the nearest marker. */
export function findPressedFeature(features: Feature[], pressed: Position): MapFeatureRef | null {
  const markers = features.filter((feature): feature is Feature<Point> => feature.properties?.kind);
  const waypoints = markers.filter(marker => marker.properties?.kind === 'waypoint');
  const getDistanceToPressM = (marker: Feature<Point>) =>
    getDistanceM(pressed, toPosition(marker.geometry.coordinates));
  const [nearest] = (waypoints.length > 0 ? waypoints : markers).sort(
    (a, b) => getDistanceToPressM(a) - getDistanceToPressM(b),
  );
  if (!nearest?.properties) {
    return null;
  }
  const { kind, id, index } = nearest.properties;
  return kind === 'waypoint' ? { kind, index } : { kind, id };
}
