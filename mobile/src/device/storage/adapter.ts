import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from './types';

export const adapter: StorageAdapter = AsyncStorage;
