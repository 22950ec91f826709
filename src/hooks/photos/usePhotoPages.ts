import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Photo } from '../../domain/entities/photo';
import { useServiceQuery } from '../useServiceQuery';

const PAGE_SIZE = 30;

type PhotoPages = {
  photosQuery: UseQueryResult<Photo[]>;
  loadNextPage(): void;
};

/** Loads the newest photos, and one more page on each request. */
export function usePhotoPages(): PhotoPages {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const photosQuery = useServiceQuery(
    ['latestPhotos', limit],
    ({ photos }) => photos.listLatestPhotos(limit),
    { keepsPreviousData: true },
  );

  function loadNextPage(): void {
    // A shorter list is either complete or still loading.
    if (photosQuery.data?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { photosQuery, loadNextPage };
}
