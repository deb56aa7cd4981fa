import { useMemo } from 'react';
import {
  buildAlphabeticalRows,
  buildTermRows,
  filterByStrength,
} from '../services/glossaryRows';
import { buildSearchIndex, searchTerms } from '../services/glossarySearch';
import { useContent } from './useDependencies';

const searchIndexByContent = new WeakMap();

/** Builds the index at the first search, and keeps it for later visits. */
const getSearchIndex = content => {
  if (!searchIndexByContent.has(content)) {
    searchIndexByContent.set(content, buildSearchIndex(content.terms));
  }
  return searchIndexByContent.get(content);
};

/** Returns the list rows, and the number of terms that match before `filter`. */
export const useGlossaryRows = (query, filter, cardStates) => {
  const content = useContent();
  return useMemo(() => {
    const terms = query
      ? searchTerms(getSearchIndex(content), query)
      : content.getSortedTerms();
    const filteredTerms = filterByStrength(terms, filter, cardStates);
    const hasHeadings = !query && filter === 'all';
    return {
      rows: hasHeadings
        ? buildAlphabeticalRows(filteredTerms)
        : buildTermRows(filteredTerms),
      unfilteredCount: terms.length,
    };
  }, [content, query, filter, cardStates]);
};
