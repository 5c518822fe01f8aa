import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearStorage, readValue, writeValue } from '../../src/services/storage';
import { countStoredBytes, limitStorage } from './support/storage';

test('stores a value with its format version', async () => {
  await writeValue('name', 'Murray Street');

  expect(await AsyncStorage.getItem('name')).toBe('{"version":1,"value":"Murray Street"}');
});

test.each([
  '',
  'null',
  '"text"',
  '{"version":1,"val',
  '{"version":1,"value":5}',
  '{"version":2,"value":"text"}',
])('reads the stored text %j as absent', async (text) => {
  await AsyncStorage.setItem('name', text);

  expect(await readValue('name', z.string())).toBeNull();
});

test('discards only the caches to make room for a value', async () => {
  await writeValue('cache:tile:1/1', 'x'.repeat(1000));
  await writeValue('report:1', 'note');
  limitStorage(await countStoredBytes());

  await writeValue('parked-spot', 'Murray Street');

  expect(await AsyncStorage.getAllKeys()).toEqual(['report:1', 'parked-spot']);
});

test('rejects and keeps the previous value when no room can be made', async () => {
  await writeValue('parked-spot', 'Murray Street');
  limitStorage(0);

  await expect(writeValue('parked-spot', 'Fortess Road')).rejects.toThrow('full');
  expect(await readValue('parked-spot', z.string())).toBe('Murray Street');
});

test('clears every value', async () => {
  await writeValue('cache:boroughs', []);
  await writeValue('parked-spot', 'Murray Street');

  await clearStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
