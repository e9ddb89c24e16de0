import type { DatePickerAdapter } from './types';

export const adapter: DatePickerAdapter = {};
