import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@ringbook/phone/services/keyValueStorage';
import { getSwitch } from './switches';

/** AsyncStorage's own localStorage backend, with a switch that fails writes. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (getSwitch('writes') === 'fails') throw new Error('The writes switch is set to "fails"');
    await AsyncStorage.setItem(key, value);
  },
};
