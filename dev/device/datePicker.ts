import type { DatePickerAdapter } from '@periyol/mobile/src/device/datePicker/types';

export const adapter: DatePickerAdapter = {};
