import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TripStore } from '@/lib/storage/trip-store';
import { otherTabs } from './other-tabs';

export const asyncTripStore: TripStore = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  ...otherTabs,
};
