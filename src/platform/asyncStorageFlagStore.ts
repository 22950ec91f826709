import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../types/device.type';

export const asyncStorageFlagStore: FlagStore = {
  getFlag: key => AsyncStorage.getItem(key),
  setFlag: (key, value) => AsyncStorage.setItem(key, value),
  clearFlags: () => AsyncStorage.clear(),
};
