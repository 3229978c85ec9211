import type { FileSystem } from '../src/downloads/deviceServices';

/** File contents by path. A directory's value is null. */
export type FileEntries = Map<string, Uint8Array | null>;

const DEFAULT_CAPACITY_BYTES = 1e9;

/** Rejects what a phone rejects: a missing parent, an existing target and a full disk. */
export function createMemoryFileSystem(entries: FileEntries = new Map()) {
  const listTree = (path: string) =>
    [...entries].filter(([key]) => key === path || key.startsWith(`${path}/`));

  function checkExists(path: string): void {
    if (path !== '' && !entries.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  const files = {
    entries,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    async createDirectory(path: string) {
      for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
        entries.set(directory, null);
      }
    },
    async listDirectory(path: string) {
      checkExists(path);
      return [...entries]
        .filter(([key]) => getParentPath(key) === path)
        .map(([key, bytes]) => ({
          name: key.slice(path.length + 1),
          sizeBytes: bytes?.length ?? 0,
        }));
    },
    async readFile(path: string) {
      checkExists(path);
      return entries.get(path)!;
    },
    async writeFile(path: string, bytes: Uint8Array) {
      checkExists(getParentPath(path));
      const freeBytes = await files.getFreeBytes();
      entries.set(path, bytes.slice(0, freeBytes));
      if (bytes.length > freeBytes) {
        throw new Error(`ENOSPC: ${path}`);
      }
    },
    async move(fromPath: string, toPath: string) {
      checkExists(fromPath);
      checkExists(getParentPath(toPath));
      if (entries.has(toPath)) {
        throw new Error(`EEXIST: ${toPath}`);
      }
      for (const [key, bytes] of listTree(fromPath)) {
        entries.delete(key);
        entries.set(toPath + key.slice(fromPath.length), bytes);
      }
    },
    async remove(path: string) {
      listTree(path).forEach(([key]) => entries.delete(key));
    },
    async getFreeBytes(): Promise<number> {
      const usedBytes = [...entries.values()].reduce((sum, bytes) => sum + (bytes?.length ?? 0), 0);
      return Math.max(files.capacityBytes - usedBytes, 0);
    },
    /** A relative reference, which `readFile` accepts. */
    getUri: (path: string) => path,
  };
  return files satisfies FileSystem;
}

function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}
