import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from '../../src/services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const KEYS = Array.from({length: 2500}, (_, index) => `tasks/${index}`);
const VALUES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

const database = createAsyncStorage('afterword');
['getMany', 'setMany', 'removeMany'].forEach(methodName => {
  const runQuery = database[methodName];
  database[methodName] = keys =>
    Object.keys(keys).length > 999
      ? Promise.reject(new Error('too many SQL variables'))
      : runQuery(keys);
});

test('more keys than SQLite has variables are written and read', async () => {
  const storage = createStorage();

  await storage.setMany(VALUES);

  expect(await storage.getMany(KEYS)).toEqual(VALUES);
});

test('more keys than SQLite has variables are removed', async () => {
  const storage = createStorage();
  await storage.setMany(VALUES);

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
});
