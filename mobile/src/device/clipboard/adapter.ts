import { setStringAsync } from 'expo-clipboard';
import type { ClipboardAdapter } from './types';

export const adapter: ClipboardAdapter = { copy: setStringAsync };
