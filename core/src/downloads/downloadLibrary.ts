import { nanoid } from '@reduxjs/toolkit';

import { isGpxFileName, toGpxFileName } from '../gpx/fileName';
import { GpxError } from '../gpx/gpxError';
import { parseGpx } from '../gpx/parseGpx';
import type { DirectoryEntry, FileSystem } from './deviceServices';
import type { Download, DownloadContent, OfflineMap } from './download';
import { createTrackContent } from './downloadContent';
import { DownloadError } from './downloadError';
import { getRecordPath, readRecord, writeRecord } from './records';

const ROOT_DIRECTORY = 'downloads';
const STAGING_DIRECTORY = 'downloads-staging';
const DOWNLOAD_ID = /^\d+-[\w-]+$/;
// iOS reports every failed write as ENOENT, so the free space has to tell the cause.
const LOW_STORAGE_BYTES = 50_000_000;

/**
 * Keeps each download in its own directory: the GPX file and its records. A directory is written
 * in the staging area and appears with one rename, so a download is whole or absent.
 * There is no shared index, and a corrupt record is rebuilt from the GPX file.
 */
export class DownloadLibrary {
  private readonly files: FileSystem;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(files: FileSystem) {
    this.files = files;
  }

  /** Newest first. */
  listDownloads(): Promise<Download[]> {
    return this.enqueue('read_failed', async () => {
      await this.files.remove(STAGING_DIRECTORY);
      const downloads = [];
      for (const { id, gpxFile } of await this.listDirectories()) {
        downloads.push(await this.readDownload(id, gpxFile));
      }
      return downloads.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
    });
  }

  addDownload(title: string, gpxBytes: Uint8Array, content: DownloadContent): Promise<Download> {
    return this.enqueue('write_failed', async () => {
      // The id holds the creation time, which therefore survives the loss of every record.
      const id = `${Date.now()}-${nanoid(8)}`;
      const name = await this.findFreeFileName(title, id);
      const stagedDirectory = `${STAGING_DIRECTORY}/${id}`;
      await this.files.createDirectory(stagedDirectory);
      await this.files.writeFile(`${stagedDirectory}/${name}`, gpxBytes);
      await this.writeContent(stagedDirectory, content);
      await this.files.move(stagedDirectory, getDirectory(id));
      return this.readDownload(id, { name, sizeBytes: gpxBytes.length });
    });
  }

  renameDownload({ id, fileName, sizeBytes }: Download, title: string): Promise<Download> {
    return this.enqueue('write_failed', async () => {
      const name = await this.findFreeFileName(title, id);
      if (name !== fileName) {
        await this.files.move(getGpxPath(id, fileName), getGpxPath(id, name));
      }
      return this.readDownload(id, { name, sizeBytes });
    });
  }

  deleteDownload({ id, fileName }: Download): Promise<void> {
    return this.enqueue('write_failed', async () => {
      // A directory without its GPX file is no longer listed, even if the app stops here.
      await this.files.remove(getGpxPath(id, fileName));
      await this.files.remove(getDirectory(id));
    });
  }

  /** The stored content, or the bare line of the GPX file if a record is unreadable. */
  readContent({ id, fileName }: Download): Promise<DownloadContent> {
    return this.enqueue('read_failed', async () => {
      const summary = await readRecord(this.files, getDirectory(id), 'summary');
      const ride = await readRecord(this.files, getDirectory(id), 'ride');
      return summary && ride ? { summary, ride } : this.rebuildContent(id, fileName);
    });
  }

  replaceContent(id: string, content: DownloadContent): Promise<void> {
    return this.enqueue('write_failed', () => this.writeContent(getDirectory(id), content));
  }

  setOfflineMap(id: string, offlineMap: OfflineMap | null): Promise<void> {
    return this.enqueue('write_failed', () =>
      offlineMap
        ? writeRecord(this.files, getDirectory(id), 'offlineMap', offlineMap)
        : this.files.remove(getRecordPath(getDirectory(id), 'offlineMap')),
    );
  }

  async isStorageLow(): Promise<boolean> {
    return (await this.files.getFreeBytes().catch(() => Infinity)) < LOW_STORAGE_BYTES;
  }

  /** Runs one operation at a time, and gives a failure its cause. */
  private enqueue<Result>(
    errorCode: 'read_failed' | 'write_failed',
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation).catch(async (error: unknown) => {
      if (error instanceof GpxError) {
        throw error;
      }
      const isFull = errorCode === 'write_failed' && (await this.isStorageLow());
      // The next listing removes the staging area if this fails too.
      await Promise.allSettled([this.files.remove(STAGING_DIRECTORY)]);
      throw new DownloadError(isFull ? 'storage_full' : errorCode, String(error));
    });
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  /** Also removes the directories that an interrupted deletion has left. */
  private async listDirectories(): Promise<{ id: string; gpxFile: DirectoryEntry }[]> {
    await this.files.createDirectory(ROOT_DIRECTORY);
    const names = (await this.files.listDirectory(ROOT_DIRECTORY)).map(({ name }) => name);
    const directories = [];
    for (const id of names.filter(name => DOWNLOAD_ID.test(name))) {
      const entries = await this.files.listDirectory(getDirectory(id));
      const gpxFile = entries.find(({ name }) => isGpxFileName(name));
      if (gpxFile) {
        directories.push({ id, gpxFile });
      } else {
        await this.files.remove(getDirectory(id));
      }
    }
    return directories;
  }

  private async findFreeFileName(title: string, ownId: string): Promise<string> {
    const others = (await this.listDirectories()).filter(({ id }) => id !== ownId);
    const takenNames = others.map(({ gpxFile }) => gpxFile.name);
    return toGpxFileName(title, takenNames);
  }

  private async readDownload(id: string, { name, sizeBytes }: DirectoryEntry): Promise<Download> {
    const directory = getDirectory(id);
    const summary =
      (await readRecord(this.files, directory, 'summary')) ??
      (await this.rebuildContent(id, name).catch(() => null))?.summary;
    return {
      id,
      tourId: summary?.tourId,
      fileName: name,
      fileUri: this.files.getUri(getGpxPath(id, name)),
      sizeBytes,
      createdAt: new Date(parseInt(id, 10)).toISOString(),
      summary: summary ?? null,
      offlineMap: await readRecord(this.files, directory, 'offlineMap'),
    };
  }

  private async rebuildContent(id: string, fileName: string): Promise<DownloadContent> {
    const gpxBytes = await this.files.readFile(getGpxPath(id, fileName));
    const content = createTrackContent(await parseGpx(gpxBytes));
    const intactRide = await readRecord(this.files, getDirectory(id), 'ride');
    if (intactRide?.route.maneuvers) {
      content.ride = intactRide;
      content.summary.matchStatus = 'full';
    }
    // On a full disk the content is still usable, and is rebuilt again next time.
    await Promise.allSettled([this.writeContent(getDirectory(id), content)]);
    return content;
  }

  private async writeContent(directory: string, { summary, ride }: DownloadContent): Promise<void> {
    await writeRecord(this.files, directory, 'ride', ride);
    await writeRecord(this.files, directory, 'summary', summary);
  }
}

function getDirectory(id: string): string {
  return `${ROOT_DIRECTORY}/${id}`;
}

function getGpxPath(id: string, fileName: string): string {
  return `${getDirectory(id)}/${fileName}`;
}
