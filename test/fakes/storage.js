/** `values` is the stored data, which a test may read or change. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: jest.fn(async key => values.get(key) ?? null),
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: jest.fn(async keys => keys.forEach(key => values.delete(key))),
    getAllKeys: jest.fn(async () => [...values.keys()]),
  };
}

export function createFakeKeychain() {
  const secrets = new Map();
  return {
    secrets,
    getSecret: jest.fn(async name => secrets.get(name) ?? null),
    setSecret: jest.fn(async (name, value) => {
      secrets.set(name, value);
    }),
    deleteSecret: jest.fn(async name => {
      secrets.delete(name);
    }),
  };
}

/** `contents` maps each file name to a Buffer. */
export function createFakeFiles() {
  const contents = new Map();
  return {
    contents,
    getSize: jest.fn(async fileName => contents.get(fileName)?.length ?? null),
    deleteFile: jest.fn(async fileName => {
      contents.delete(fileName);
    }),
    listFiles: jest.fn(async () => [...contents.keys()]),
    getFreeBytes: jest.fn(async () => 10 * 2 ** 30),
    readChunk: jest.fn(async (fileName, start, end) => {
      const bytes = contents.get(fileName).subarray(start, end);
      return Object.assign(bytes, {size: bytes.length});
    }),
    downloadFile: jest.fn(async ({fileName, onProgress}) => {
      contents.set(fileName, Buffer.from('downloaded audio'));
      onProgress?.(1);
    }),
  };
}

/** A result of `pickers.pickFile` whose copy goes to the fake `files`. */
export function createPickedFile(files, overrides = {}) {
  const content = Buffer.from('picked file');
  return {
    name: 'meeting.m4a',
    size: content.length,
    modifiedAt: null,
    keepCopy: jest.fn(async fileName => {
      files.contents.set(fileName, content);
    }),
    ...overrides,
  };
}
