import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from './types';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('hushlet');
}
