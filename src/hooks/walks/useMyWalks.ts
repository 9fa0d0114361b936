import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getPageItems } from '../../api/pagination';
import type { Schemas } from '../../api/types';
import { useWalksQuery, useWalkTotalsQuery } from '../../api/walks';
import { useUserScope } from '../../context/UserScopeContext';
import type { QueuedUpload } from '../../offline/userUploadQueue';
import { useUploads } from '../useUploads';

export interface ListedWalk extends Omit<Schemas['WalkSummary'], 'avgPaceSecPerKm'> {
  upload?: QueuedUpload<'walk'>;
}

interface MyWalks {
  query: ReturnType<typeof useWalksQuery>;
  /** Queued walks first, then uploaded ones; each newest first. */
  walks: ListedWalk[];
  /** Undefined until the server's totals are known. */
  totals: Schemas['WalkTotals'] | undefined;
}

const compareNewestFirst = (first: ListedWalk, second: ListedWalk) =>
  Date.parse(second.startedAt) - Date.parse(first.startedAt);

export function useMyWalks(): MyWalks {
  const query = useWalksQuery();
  const serverTotals = useWalkTotalsQuery().data;
  const uploads = useUploads('walk');
  const queueItems = useStore(useUserScope().uploadQueue.store, state => state.items);

  const { walks, unconfirmedWalks } = useMemo(() => {
    const serverWalks = getPageItems(query.data);
    const findServerWalk = (id: string) => serverWalks.find(walk => walk.id === id);
    const queuedWalks = uploads.map((upload): ListedWalk => {
      const { visibility = 'private', publishedRouteId = null } = findServerWalk(upload.id) ?? {};
      return { ...upload.payload.walk, visibility, publishedRouteId, upload };
    });
    // A discarded item also hides its server copy, which is about to be deleted.
    const otherWalks = serverWalks.filter(walk => !queueItems.some(item => item.id === walk.id));
    return {
      walks: [...queuedWalks.sort(compareNewestFirst), ...otherWalks.sort(compareNewestFirst)],
      unconfirmedWalks: queuedWalks.filter(
        ({ id, upload }) => !upload?.payload.isEdit && !findServerWalk(id),
      ),
    };
  }, [query.data, queueItems, uploads]);

  const totals =
    serverTotals &&
    unconfirmedWalks.reduce(
      (sum, walk) => ({
        walkCount: sum.walkCount + 1,
        distanceM: sum.distanceM + walk.distanceM,
        movingSeconds: sum.movingSeconds + walk.movingSeconds,
      }),
      serverTotals,
    );
  return { query, walks, totals };
}
