import { useMemo, useState } from 'react';
import type { Shoot } from '../../features/records/types';
import { createSearchIndex, searchItems } from '../../features/text/textSearch';

const SEARCH_MIN_SHOOT_COUNT = 10;

/** The shoots whose title, client or address matches the search field, which only a long list has. */
export function useShootSearch(shoots: readonly Shoot[]) {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // The index is built on the first keystroke, because this list is the first screen after launch.
  const index = useMemo(
    () =>
      isSearching &&
      createSearchIndex(shoots, ({ title, clientName, address }) => [title, clientName, address]),
    [shoots, isSearching],
  );
  const matches = useMemo(() => (index ? searchItems(index, query) : shoots), [index, query, shoots]);
  return {
    matches,
    isSearching,
    hasSearchField: shoots.length >= SEARCH_MIN_SHOOT_COUNT || query !== '',
    query,
    setQuery,
  };
}
