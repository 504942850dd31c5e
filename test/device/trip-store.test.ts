import AsyncStorage from '@react-native-async-storage/async-storage';
import { asyncTripStore } from '@/lib/device/async-trip-store';
import { pause } from '@/lib/utils/pause';
import { MemoryTripStore } from '../fakes/memory-trip-store';

const STORES = {
  async 'the in-memory fake'() {
    const store = new MemoryTripStore();
    return { store, breakDown: () => (store.faults = { read: () => true, write: () => true }) };
  },

  async 'the AsyncStorage adapter'() {
    await AsyncStorage.clear();
    function breakDown() {
      AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
      AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    }
    return { store: asyncTripStore, breakDown };
  },
};

describe.each(Object.entries(STORES))('TripStore’s contract, kept by %s', (_, create) => {
  test('reads back the last text written, exactly', async () => {
    const { store } = await create();
    expect(await store.read('a')).toBeNull();
    await store.write('a', 'first');
    await store.write('a', '[{"Muñoz 🚚');
    expect(await store.read('a')).toBe('[{"Muñoz 🚚');
  });

  test('removes one key and lists the others', async () => {
    const { store } = await create();
    await Promise.all([store.write('a', '1'), store.write('b', '2')]);
    await Promise.all([store.remove('a'), store.remove('never written')]);
    expect([await store.read('a'), await store.keys()]).toEqual([null, ['b']]);
  });

  test('rejects when the device fails', async () => {
    const { store, breakDown } = await create();
    breakDown();
    await expect(store.read('a')).rejects.toThrow();
    await expect(store.write('a', '1')).rejects.toThrow();
  });

  test('runs exclusive tasks one at a time, even after one fails', async () => {
    const { store } = await create();
    const order = [];
    const slow = store.exclusively(async () => {
      await pause(5);
      order.push('slow');
      throw new Error('Failed');
    });
    await Promise.allSettled([slow, store.exclusively(async () => order.push('quick'))]);
    expect(order).toEqual(['slow', 'quick']);
  });
});
