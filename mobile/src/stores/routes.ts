import { routeSchema, type Route } from '@periyol/shared/schemas/route';
import { defineStore } from './defineStore';

/** Newest first. */
export const routesStore = defineStore<Route[]>({
  key: 'routes',
  version: 1,
  initial: () => [],
  parse: (data) => (data as unknown[]).map((route) => routeSchema.parse(route)),
  salvage: (data) =>
    Array.isArray(data) ? data.flatMap((route) => routeSchema.safeParse(route).data ?? []) : [],
  merge: (recovered, newer) => [
    ...newer,
    ...recovered.filter(({ id }) => !newer.some((route) => route.id === id)),
  ],
});
