import type { BoundingBox } from '../geometry/position';

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

/** Every path is relative to the app's documents directory. */
export interface FileSystem {
  /** Also creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomically renames a file or a directory. `toPath` must not exist. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. Accepts a missing path. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  getUri(path: string): string;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface PackArea {
  box: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

/** A resource is a tile, a glyph range or a style file. */
export interface PackStatus {
  completedResourceCount: number;
  requiredResourceCount: number;
  completedResourceSize: number;
  completedTileSize: number;
}

/** The map library's store of street map rectangles. */
export interface OfflinePacks {
  /** Resolves when the pack has started to load. */
  createPack(name: string, area: PackArea): Promise<void>;
  getPackStatus(name: string): Promise<PackStatus>;
  listPackNames(): Promise<string[]>;
  deletePack(name: string): Promise<void>;
}
