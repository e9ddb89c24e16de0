import type { ComponentType, ReactNode } from 'react';
import { loadOnce, useLoaded } from './arrivals';

export type LazyPart<Props> = ((props: Props) => ReactNode) & { preload: () => Promise<unknown> };

/** A component whose code loads on first use. Unlike React's `lazy`, it draws at once when preloaded. */
export function lazyPart<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyPart<Props> {
  const preload = loadOnce(async () => ({ Component: await load() }));
  function Part(props: Props): ReactNode {
    const loaded = useLoaded(preload());
    return <loaded.Component {...props} />;
  }
  return Object.assign(Part, { preload });
}
