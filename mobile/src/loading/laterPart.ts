import type { ComponentProps, ComponentType } from 'react';
import type * as parts from './laterParts';
import { lazyPart, type LazyPart } from './lazyPart';

type PropsOf<Name extends keyof typeof parts> = ComponentProps<(typeof parts)[Name]> & object;

/** One of `laterParts`, for code that is in the first bundle. */
export function laterPart<Name extends keyof typeof parts>(name: Name): LazyPart<PropsOf<Name>> {
  return lazyPart(async () => (await import('./laterParts'))[name] as ComponentType<PropsOf<Name>>);
}
