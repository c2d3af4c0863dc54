import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { ListFilterModel } from '@/types/operator';

const SEARCH_DEBOUNCE_MS = 400;

/** `search` is the debounced text, and is empty as soon as the field is. */
export function useListFilter<Filter extends string>(
  initialFilter: Filter,
): ListFilterModel<Filter> & { search: string } {
  const [filter, onFilterChange] = useState(initialFilter);
  const [searchText, onSearchTextChange] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return { filter, onFilterChange, searchText, onSearchTextChange, search: searchText && debouncedText };
}
