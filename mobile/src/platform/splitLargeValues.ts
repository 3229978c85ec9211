import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ListableStorage } from '@spokeway/core/store/coreServices';

/** In UTF-16 code units, each of which takes at most 3 bytes in SQLite. */
export const MAX_PART_LENGTH = 500_000;
const PART_KEY_PREFIX = 'parts/';
/** Followed by the part count, it is stored in place of a split value. No JSON text starts so. */
const SPLIT_MARKER = 'split:';

const getPartKey = (key: string, index: number) => `${PART_KEY_PREFIX}${index}/${key}`;

function splitText(text: string): string[] {
  if (text.length <= MAX_PART_LENGTH) {
    return [text];
  }
  // Half of a surrogate pair would not survive the conversion to UTF-8.
  const endsInsidePair = text.codePointAt(MAX_PART_LENGTH - 1)! > 0xffff;
  const length = endsInsidePair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
  return [text.slice(0, length), ...splitText(text.slice(length))];
}

/**
 * Spreads a large value over several rows. Android writes a row of any size, but cannot read one
 * that exceeds its cursor window of 2 MB, as a plan of about 600 km does.
 */
export function splitLargeValues(storage: AsyncStorage): ListableStorage {
  let lastWrite: Promise<unknown> = Promise.resolve();

  // One write runs at a time, so that its cleanup cannot remove the parts of a later one.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  async function removeParts(key: string, firstIndex: number): Promise<void> {
    const partKey = getPartKey(key, firstIndex);
    if ((await storage.getItem(partKey)) !== null) {
      await removeParts(key, firstIndex + 1);
      await storage.removeItem(partKey);
    }
  }

  async function getItem(key: string): Promise<string | null> {
    const value = await storage.getItem(key);
    if (!value?.startsWith(SPLIT_MARKER)) {
      return value;
    }
    const partCount = Number(value.slice(SPLIT_MARKER.length));
    const partKeys = Array.from({ length: partCount }, (_, index) => getPartKey(key, index));
    const parts = await storage.getMany(partKeys);
    return partKeys.map(partKey => parts[partKey]).join('');
  }

  async function writeItem(key: string, value: string): Promise<void> {
    const parts = value.length > MAX_PART_LENGTH ? splitText(value) : [];
    await storage.setMany({
      [key]: parts.length > 0 ? `${SPLIT_MARKER}${parts.length}` : value,
      ...Object.fromEntries(parts.map((part, index) => [getPartKey(key, index), part])),
    });
    await removeParts(key, parts.length);
  }

  return {
    getItem,
    setItem: (key, value) => enqueueWrite(() => writeItem(key, value)),
    removeItem: key => enqueueWrite(() => removeParts(key, 0).then(() => storage.removeItem(key))),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter(key => !key.startsWith(PART_KEY_PREFIX)),
  };
}
