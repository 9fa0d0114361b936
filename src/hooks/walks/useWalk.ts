import type { UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { useWalkQuery } from '../../api/walks';
import { toRemotePhotos } from '../../offline/draftPhotos';
import type { DraftPhoto } from '../../offline/uploadTypes';
import type { QueuedUpload } from '../../offline/userUploadQueue';
import type { WalkContent } from '../../utils/walkContent';
import { useUpload, useUploads } from '../useUploads';

export interface OwnWalk {
  /** The queued version when there is one, because it is newer than the server's. */
  content: WalkContent;
  photos: DraftPhoto[];
  /** False until the server has confirmed the walk once. */
  isUploaded: boolean;
  serverCopy: Schemas['Walk'] | undefined;
  upload: QueuedUpload<'walk'> | undefined;
  routeUpload: QueuedUpload<'route'> | undefined;
}

type WalkQuery = Pick<UseQueryResult, 'error' | 'refetch'> & { data: OwnWalk | undefined };

/** One of the user's walks, whether it is queued, uploaded, or uploaded with a queued edit. */
export function useWalk(walkId: string | undefined): WalkQuery {
  const upload = useUpload('walk', walkId);
  const routeUpload = useUploads('route').find(({ payload }) => payload.sourceWalkId === walkId);
  const isUploaded = !upload || upload.payload.isEdit;
  const { data: serverCopy, error, refetch } = useWalkQuery(walkId ?? '', isUploaded && !!walkId);
  const state = { isUploaded, serverCopy, upload, routeUpload };

  if (upload) {
    const data = { ...state, content: upload.payload.walk, photos: upload.photos };
    return { data, error: null, refetch };
  }
  const data = serverCopy && { ...state, content: serverCopy, photos: toRemotePhotos(serverCopy) };
  return { data, error, refetch };
}
