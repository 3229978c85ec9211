import { MAX_PART_LENGTH, splitLargeValues } from './splitLargeValues';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = '€'.repeat(2 * MAX_PART_LENGTH + 1);

/** Stores UTF-8 and fails to read a row that is too large, as Android's SQLite does. */
function createAndroidStorage() {
  const rows = new Map<string, Buffer>();

  function readRow(key: string) {
    const row = rows.get(key);
    if (row && row.length > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row?.toString() ?? null;
  }

  const storage = splitLargeValues({
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => readRow(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readRow(key)])),
    removeItem: async key => void rows.delete(key),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, Buffer.from(value))),
  });
  return { rows, storage };
}

test.each([
  ['a small value', '{}'],
  ['a value of 3 MB', LARGE_VALUE],
  ['an emoji at the end of a part', `${'a'.repeat(MAX_PART_LENGTH - 1)}🚲`],
])('reads back %s', async (_, value) => {
  const { storage } = createAndroidStorage();

  await storage.setItem('plan', value);

  expect((await storage.getItem('plan')) === value).toBe(true);
});

test('a small value stays in one row under its own key', async () => {
  const { rows, storage } = createAndroidStorage();

  await storage.setItem('plan', '{}');

  expect([...rows]).toEqual([['plan', Buffer.from('{}')]]);
});

test('lists no key of a part', async () => {
  const { storage } = createAndroidStorage();

  await storage.setItem('plan', LARGE_VALUE);

  expect(await storage.getAllKeys()).toEqual(['plan']);
});

test('a smaller value removes the parts of the previous one', async () => {
  const { rows, storage } = createAndroidStorage();
  await storage.setItem('plan', LARGE_VALUE);

  await storage.setItem('plan', '{}');

  expect([...rows.keys()]).toEqual(['plan']);
});

test('a removal leaves no part behind', async () => {
  const { rows, storage } = createAndroidStorage();
  await storage.setItem('plan', LARGE_VALUE);

  await storage.removeItem('plan');

  expect(rows.size).toBe(0);
});

test('the last of two concurrent writes stays complete', async () => {
  const { storage } = createAndroidStorage();

  await Promise.all([storage.setItem('plan', '{}'), storage.setItem('plan', LARGE_VALUE)]);

  expect((await storage.getItem('plan')) === LARGE_VALUE).toBe(true);
});
