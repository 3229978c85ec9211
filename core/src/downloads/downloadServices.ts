import type { OfflinePacks } from './deviceServices';
import type { DownloadLibrary } from './downloadLibrary';

/** What the download actions need from the phone. */
export interface DownloadServices {
  library: DownloadLibrary;
  /** Null in a build without a map. */
  packs: OfflinePacks | null;
}
