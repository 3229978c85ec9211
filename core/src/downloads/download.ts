import type { Coordinates } from '../geometry/position';
import type { RidePlan } from '../guidance/ridePlan';

/** How much of a line has turns and nodes. `pending` waits for a connection to the server. */
export type MatchStatus = 'full' | 'partial' | 'pending' | 'outsideRegion' | 'unmatched';

/** What guidance needs. */
export type StoredRide = Pick<RidePlan, 'route' | 'routingMode' | 'gaps'>;

/** What the list shows, stored apart from the much larger ride. */
export interface DownloadSummary {
  tourId?: string;
  /** Without gaps. */
  distanceM: number;
  /** A few points for the thumbnail. */
  shape: Coordinates;
  matchStatus: MatchStatus;
}

export interface DownloadContent {
  summary: DownloadSummary;
  ride: StoredRide;
}

export interface OfflineMap {
  sizeBytes: number;
}

export interface Download {
  id: string;
  tourId?: string;
  fileName: string;
  /** Never stored, since an iOS app update moves the documents directory. */
  fileUri: string;
  sizeBytes: number;
  createdAt: string;
  /** Null when neither the stored summary nor the GPX file can be read. */
  summary: DownloadSummary | null;
  offlineMap: OfflineMap | null;
}
