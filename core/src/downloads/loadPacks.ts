import { sleep } from '../time/sleep';
import type { OfflinePacks, PackArea, PackStatus } from './deviceServices';

const POLL_INTERVAL_MS = 250;
/** The map library retries forever and reports no error, so a lack of progress is the failure. */
export const STALL_TIMEOUT_MS = 30_000;

interface PackObserver {
  isCancelled(): boolean;
  onProgress(progress: { fraction: number; sizeBytes: number }): void;
}

/** A pack's name starts with the id of its download. */
export function getPackDownloadId(packName: string): string {
  return packName.split('/')[0]!;
}

/** Loads one pack after another. Resolves to their total size, or to null once cancelled. */
export async function loadPacks(
  packs: OfflinePacks,
  downloadId: string,
  areas: PackArea[],
  { isCancelled, onProgress }: PackObserver,
): Promise<number | null> {
  let finishedBytes = 0;
  for (const [index, area] of areas.entries()) {
    const name = `${downloadId}/${index}`;
    await packs.createPack(name, area);
    const status = await waitForPack(packs, name, isCancelled, current => {
      const packFraction = current.completedResourceCount / (current.requiredResourceCount || 1);
      const sizeBytes = finishedBytes + current.completedResourceSize;
      onProgress({ fraction: (index + packFraction) / areas.length, sizeBytes });
    });
    if (!status) {
      return null;
    }
    finishedBytes += status.completedResourceSize;
  }
  return finishedBytes;
}

async function waitForPack(
  packs: OfflinePacks,
  name: string,
  isCancelled: () => boolean,
  onStatus: (status: PackStatus) => void,
): Promise<PackStatus | null> {
  // Polls are counted, since the clock also runs while the app is suspended.
  let stalledMs = 0;
  let previousCount = 0;
  while (stalledMs < STALL_TIMEOUT_MS) {
    await sleep(POLL_INTERVAL_MS);
    const status = await packs.getPackStatus(name);
    if (isCancelled()) {
      return null;
    }
    onStatus(status);
    const { completedResourceCount, requiredResourceCount, completedTileSize } = status;
    // A pack without any tile data can report that it is complete.
    if (completedResourceCount >= requiredResourceCount && completedTileSize > 0) {
      return status;
    }
    stalledMs = completedResourceCount > previousCount ? 0 : stalledMs + POLL_INTERVAL_MS;
    previousCount = completedResourceCount;
  }
  throw new Error(`Pack name=${name} made no progress for ${STALL_TIMEOUT_MS} ms`);
}
