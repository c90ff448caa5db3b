import {useMemo, useState} from 'react';

import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {useGetGenresQuery, useGetTracksInfiniteQuery} from './browseApi';

// No playlist event arrives between two check-ins, so an earlier page may be stale.
const QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

export type TrackList = ReturnType<typeof useTrackList>;

/** The active playlist's tracks, narrowed by the search text and the genre. */
export function useTrackList(venueId: string) {
  const [searchText, setSearchText] = useState('');
  const [chosenGenre, setGenre] = useState<string | null>(null);
  const query = useDebouncedValue(searchText.trim());

  const genresQuery = useGetGenresQuery(venueId, QUERY_OPTIONS);
  const genres = genresQuery.data?.items ?? [];
  // A new playlist may lack the chosen genre, and then has no chip to undo it.
  const genre = genres.some(({name}) => name === chosenGenre)
    ? chosenGenre
    : null;

  const tracksQuery = useGetTracksInfiniteQuery(
    {venueId, query, genre},
    QUERY_OPTIONS,
  );
  const {isError, isFetching, isFetchNextPageError} = tracksQuery;
  // While a new filter loads, the previous rows stay; an empty result does not.
  const canKeepPreviousRows =
    isFetching && (tracksQuery.data?.pages[0]?.totalCount ?? 0) > 0;
  const pages = (
    canKeepPreviousRows ? tracksQuery.data : tracksQuery.currentData
  )?.pages;
  const tracks = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  const firstPage = tracksQuery.currentData?.pages[0];

  function loadNextPage(): void {
    if (tracksQuery.hasNextPage && !isFetching) {
      tracksQuery.fetchNextPage();
    }
  }

  function reload(): void {
    tracksQuery.refetch();
    genresQuery.refetch();
  }

  return {
    searchText,
    setSearchText,
    query,
    genres,
    genre,
    setGenre,
    isFiltered: query !== '' || genre !== null,
    areGenresLoading: genresQuery.isLoading,
    /** Undefined until the first page has loaded. */
    tracks,
    totalCount: firstPage?.totalCount,
    /** True when the server stopped counting matches at `totalCount`. */
    isTotalCountCapped: firstPage?.isTotalCountCapped ?? false,
    error: tracksQuery.error,
    hasLoadFailed: isError && !isFetching && !isFetchNextPageError,
    hasNextPageFailed: isFetchNextPageError,
    isLoadingNextPage: tracksQuery.isFetchingNextPage,
    loadNextPage,
    reload,
  };
}
