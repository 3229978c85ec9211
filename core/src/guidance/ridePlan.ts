import type { Route, RouteRequest } from '../api/generated';
import type { Stretch } from '../geometry/line';

/** A route, a tour, or a bare line of at least 2 positions. */
export type RideRoute = Pick<Route, 'geometry'> &
  Partial<Pick<Route, 'maneuvers' | 'nodes' | 'sections' | 'waypoints'>>;

export interface RidePlan {
  title: string;
  route: RideRoute;
  /** Makes the summary ask for an experience. */
  tourId?: string;
  /** The mode of reroutes. */
  routingMode?: RouteRequest['routingMode'];
  /** Segments of `route.geometry` that join two track segments. They are not counted or drawn. */
  gaps?: Stretch[];
  /** Translated texts, such as closures, to show at the start. */
  warnings?: string[];
}
