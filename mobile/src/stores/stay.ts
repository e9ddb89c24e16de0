import { staySchema, type Stay } from '@periyol/shared/schemas/route';
import { defineStore } from './defineStore';

export const stayStore = defineStore<Stay | null>({
  key: 'stay',
  version: 1,
  initial: () => null,
  parse: (data) => (data === null ? null : staySchema.parse(data)),
});
