import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import type { DownloadSummary, OfflineMap, StoredRide } from './download';
import type { FileSystem } from './deviceServices';

/** A format change increments this and converts older records in `readRecord`. */
export const RECORD_FORMAT_VERSION = 1;

/** The JSON files beside a download's GPX file, by name. */
interface Records {
  summary: DownloadSummary;
  ride: StoredRide;
  offlineMap: OfflineMap;
}

export function getRecordPath(directory: string, name: keyof Records): string {
  return `${directory}/${name}.json`;
}

export function writeRecord<Name extends keyof Records>(
  files: FileSystem,
  directory: string,
  name: Name,
  value: Records[Name],
): Promise<void> {
  const json = JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, value });
  return files.writeFile(getRecordPath(directory, name), utf8fromStringLoose(json));
}

/** Null for a record that is missing, corrupt or of another format version. */
export async function readRecord<Name extends keyof Records>(
  files: FileSystem,
  directory: string,
  name: Name,
): Promise<Records[Name] | null> {
  const entries = await files.listDirectory(directory);
  if (!entries.some(entry => entry.name === `${name}.json`)) {
    return null;
  }
  const bytes = await files.readFile(getRecordPath(directory, name));
  try {
    const record = JSON.parse(utf8toString(bytes));
    return record.formatVersion === RECORD_FORMAT_VERSION ? record.value : null;
  } catch {
    return null;
  }
}
