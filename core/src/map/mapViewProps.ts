import type { Ref } from 'react';

import type { ColorScheme } from '../design/colors';
import type { Stretch } from '../geometry/line';
import type { BoundingBox, Coordinates, Position } from '../geometry/position';

export type MapStyle = 'street' | 'aerial' | 'city';

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapNode extends Position {
  id: string;
  number: number;
}

export interface MapPlace extends Position {
  id: string;
  name: string;
  category: string;
  subcategory: string;
  /** A higher rank stays visible at a lower zoom. */
  rank: number;
}

export interface MapWaypoint extends Position {
  role: 'start' | 'stop' | 'destination';
  nodeNumber: number | null;
}

export interface MapRouteMarker extends Position {
  kind: 'ferry' | 'steps' | 'pushing' | 'closure';
}

export interface RiderMarker extends Position {
  /** Null draws a dot in place of the arrow. */
  headingDeg: number | null;
}

/** What a map draws over its base layer. Keep each value referentially stable. */
export interface MapContent {
  nodes?: MapNode[];
  places?: MapPlace[];
  routeLine?: Coordinates;
  /** Segments of `routeLine` that are not drawn. */
  routeGaps?: Stretch[];
  /** Muted lines beneath the route, such as loop suggestions that are not selected. */
  alternativeLines?: Coordinates[];
  routeNodes?: MapNode[];
  routeMarkers?: MapRouteMarker[];
  waypoints?: MapWaypoint[];
  /** Closed stretches of way. */
  closureLines?: Coordinates[];
  /** Draws a halo behind the marker at this position. */
  selection?: Position | null;
}

/** Content that changes per location fix or pointer move, and so bypasses React props. */
export interface MapLiveContent {
  rider?: RiderMarker | null;
  /** The ridden share of `routeLine`'s length, from 0 to 1, drawn in grey. */
  riddenFraction?: number;
  highlight?: Position | null;
}

export type MapFeatureRef =
  | { kind: 'node'; id: string }
  | { kind: 'place'; id: string }
  | { kind: 'waypoint'; index: number };

export interface MapCamera {
  center: Position;
  zoom?: number;
  headingDeg?: number;
  pitchDeg?: number;
  durationMs?: number;
}

export interface MapViewHandle {
  /** Fits `box` into the area that `insets` leaves uncovered. */
  fitBounds(box: BoundingBox): void;
  moveCamera(camera: MapCamera): void;
  /** Replaces the given keys and keeps the others. */
  updateLiveContent(content: MapLiveContent): void;
}

export interface MapSettings {
  apiUrl: string;
  /** Null when the operator has configured none. */
  mapboxAccessToken: string | null;
}

/** A map fills its parent, and must be rendered inside the store's provider. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  mapStyle: MapStyle;
  colorScheme: ColorScheme;
  initialBounds: BoundingBox;
  /** The parts covered by sheets and controls. Camera moves and the attribution avoid them. */
  insets: MapInsets;
  content: MapContent;
  isInteractive?: boolean;
  /** `feature` is null for a press on the bare map. */
  onPress?(position: Position, feature: MapFeatureRef | null): void;
  onLongPress?(position: Position): void;
  /** Waypoints are draggable when this is set. */
  onWaypointMove?(index: number, position: Position): void;
  /** Called when a gesture, not the app, starts to move the camera. */
  onCameraGesture?(): void;
  onCameraIdle?(camera: { center: Position; zoom: number }): void;
}
