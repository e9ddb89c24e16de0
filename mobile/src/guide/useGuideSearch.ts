import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import { createSearch, type SearchNames } from '@periyol/shared/rules/guide/guideSearch';
import { useEffect, useMemo, useState } from 'react';
import { useGuideSource, useListing } from './useGuide';

/** Searches the shown names at once, and local names and aliases from the moment that `wanted` has loaded them. */
export function useGuideSearch(wanted = true): (query: string) => ListedEntry[] {
  const source = useGuideSource();
  const listing = useListing();
  const [names, setNames] = useState<SearchNames>({});
  useEffect(() => {
    if (wanted) source.searchNames().then(setNames, console.error);
  }, [source, wanted]);
  return useMemo(() => createSearch(wanted ? listing : [], names), [wanted, listing, names]);
}
