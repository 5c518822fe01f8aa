import AsyncStorage from '@react-native-async-storage/async-storage';

const setItem = AsyncStorage.setItem.getMockImplementation();

afterEach(() => {
  AsyncStorage.setItem.mockImplementation(setItem);
});

export async function countStoredBytes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().reduce((byteCount, text) => byteCount + Buffer.byteLength(text), 0);
}

/** Until the test ends, rejects each write that would take the stored total above `capacityBytes`. */
export function limitStorage(capacityBytes) {
  AsyncStorage.setItem.mockImplementation(async (key, text) => {
    if ((await countStoredBytes()) + Buffer.byteLength(text) > capacityBytes) {
      throw new Error('database or disk is full');
    }
    await setItem(key, text);
  });
}
