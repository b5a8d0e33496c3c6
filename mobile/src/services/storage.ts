import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export function createDeviceStorage(): KeyValueStorage {
  return createAsyncStorage('shiftworth');
}
