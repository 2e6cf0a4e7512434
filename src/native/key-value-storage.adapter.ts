import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../core/services/storage';

const database = createAsyncStorage('kilopost');
// The library runs each call as a separate native task, so concurrent calls have no fixed order.
const mutex = new Mutex();

export const keyValueStorage: KeyValueStorage = {
  getItem: key => mutex.runExclusive(() => database.getItem(key)),
  setItem: (key, value) => mutex.runExclusive(() => database.setItem(key, value)),
  removeItem: key => mutex.runExclusive(() => database.removeItem(key)),
};
