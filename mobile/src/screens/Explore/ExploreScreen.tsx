import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useGuideSearch } from '../../guide/useGuideSearch';
import { ExploreList } from './ExploreList';
import { SearchContext } from './search';

export function ExploreScreen(): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const find = useGuideSearch(typed !== null);
  const search = useMemo(
    () => ({ typed, setTyped, found: typed?.trim() ? find(typed) : null }),
    [typed, find],
  );
  const found = useDeferredValue(search.found);
  return (
    <SearchContext value={search}>
      <ExploreList isSearchOpen={typed !== null} found={search.found && found} />
    </SearchContext>
  );
}
