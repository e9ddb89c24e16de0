import { startTransition, useEffect, useState } from 'react';

/** False for a component's first draw, so that it can leave out what is not yet in view. */
export function useIsDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  // Not useDeferredValue, which would draw over and over while a child is still loading.
  useEffect(() => startTransition(() => setIsDrawn(true)), []);
  return isDrawn;
}
