import { DecorativeBadges } from '@/ui/DecorativeBadges';

import type { SearchIndex } from '../hooks/useSearchIndex';
import { useQueryText } from '../queryText';
import { findResults, type Destination } from '../searchResults';
import { ResultGroups } from './ResultGroups';
import { SearchStatus } from './SearchStatus';

interface SearchResultListProps {
  index: SearchIndex;
  onOpen: (destination: Destination) => void;
}

/** The results, or the reason why there are none. An empty query shows nothing. */
export function SearchResultList({ index, onOpen }: SearchResultListProps) {
  const query = useQueryText().trim();
  const results = findResults(index.sources, query);
  return (
    <DecorativeBadges>
      <ResultGroups index={index} results={results} onOpen={onOpen} />
      {query !== '' && <SearchStatus query={query} index={index} results={results} />}
    </DecorativeBadges>
  );
}
