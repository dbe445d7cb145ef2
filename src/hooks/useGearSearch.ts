import { useMemo, useState } from 'react';
import { createGearSearchIndex, searchGear } from '../features/gear/gearSearch';
import { useRecords } from './useRecords';

/** All gear, and the part of it, sorted by name, that matches the search field. */
export function useGearSearch() {
  const [query, setQuery] = useState('');
  const allGear = useRecords((records) => records.list('gearItem'));
  const index = useMemo(() => createGearSearchIndex(allGear), [allGear]);
  const matches = useMemo(() => searchGear(index, query), [index, query]);
  const searchFieldProps = {
    label: 'Search gear',
    placeholder: 'Name, brand or serial',
    value: query,
    onChange: setQuery,
  };
  return { allGear, matches, query, searchFieldProps };
}
