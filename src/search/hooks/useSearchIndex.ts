import { useQuery, type QueryStatus } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Buoy } from '@/api/types';
import { getBuoyListQuery } from '@/buoys/buoyQueries';
import { getCamera } from '@/map/mapStore';
import { getGeography } from '@/places/geography';
import { createTextMatcher } from '@/places/textMatcher';
import { useServices } from '@/platform/services';
import { useSavedSubjects } from '@/saved/savedStore';
import type { Subject } from '@/saved/subject';

import type { SearchSources } from '../searchResults';

export interface SearchIndex {
  sources: SearchSources;
  saved: readonly Subject[];
  buoys: Buoy[] | undefined;
  /** Until it is 'success', `sources.findPlaces` finds nothing. */
  placeStatus: QueryStatus;
  reloadPlaces: () => void;
  /** True when the buoy list has never been loaded and cannot be now. */
  isBuoyListMissing: boolean;
}

export function useSearchIndex(): SearchIndex {
  const { t } = useTranslation();
  const services = useServices();
  const saved = useSavedSubjects();
  const { data: buoys, isLoadingError } = useQuery(getBuoyListQuery(services));
  const {
    data: searchPlaces,
    status,
    refetch,
  } = useQuery({
    queryKey: ['placeSearch'],
    queryFn: () => getGeography(services).placeIndex.loadSearch(),
    staleTime: Infinity,
  });
  const [mapCenter] = useState(getCamera);

  const sources: SearchSources = {
    findSaved: createTextMatcher(saved, (subject) =>
      subject.kind === 'buoy' ? [subject.name, subject.id] : [subject.name],
    ),
    findPlaces: (query) => searchPlaces?.(query, mapCenter) ?? [],
    // The third text lets "buoy 46026" and "monterey buoy" match.
    findBuoys: createTextMatcher(buoys ?? [], ({ id, name }) => [
      name,
      id,
      t('search.buoyKeyword'),
    ]),
  };
  return {
    sources,
    saved,
    buoys,
    placeStatus: status,
    reloadPlaces: () => void refetch(),
    isBuoyListMissing: isLoadingError,
  };
}
