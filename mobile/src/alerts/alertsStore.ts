import { defineStore } from '../stores/defineStore';

/** Outlives the switch, so that a token is still removed after the alert was turned off without a signal. */
export const alertsStore = defineStore<{ serverMayHaveToken: boolean }>({
  key: 'alerts',
  version: 1,
  initial: () => ({ serverMayHaveToken: false }),
  parse: (data) => ({ serverMayHaveToken: (data as Record<string, unknown>).serverMayHaveToken !== false }),
});
