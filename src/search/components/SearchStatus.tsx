import { useFormatter } from '@/format/useFormatter';
import { Notice } from '@/ui/Notice';
import { SkeletonRows } from '@/ui/SkeletonRows';
import { StateMessage } from '@/ui/StateMessage';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { SearchIndex } from '../hooks/useSearchIndex';
import { countResults, type SearchResults } from '../searchResults';

interface SearchStatusProps {
  query: string;
  index: SearchIndex;
  results: SearchResults;
}

/** Announces the number of results, and says why `results` are empty or incomplete. */
export function SearchStatus({ query, index, results }: SearchStatusProps) {
  const { t } = useFormatter();
  const count = countResults(results);
  const hasResults = count > 0;
  useAnnouncement(hasResults ? t('search.resultCount', { count }) : undefined);

  if (!hasResults && results.coordinates?.kind === 'invalid') {
    return (
      <StateMessage
        icon="compass"
        title={t('search.invalidCoordinates.title')}
        message={t(`search.invalidCoordinates.${results.coordinates.reason}`)}
      />
    );
  }

  return (
    <>
      {index.placeStatus === 'pending' && !hasResults && <SkeletonRows rowCount={4} />}
      {index.placeStatus === 'success' && !hasResults && (
        <StateMessage
          icon="search"
          title={t('search.noResults.title', { query })}
          message={t('search.noResults.message')}
        />
      )}
      {index.placeStatus === 'error' && (
        <StateMessage
          icon="warning"
          title={t('search.placesUnavailable')}
          action={{ label: t('common.retry'), onPress: index.reloadPlaces }}
        />
      )}
      {index.isBuoyListMissing && <Notice icon="offline" text={t('search.buoysUnavailable')} />}
    </>
  );
}
