import type { ViewerContext } from '../../http/defineOperation.js';
import { createIdConflictError } from '../../http/errors.js';
import { lockOwnerMaskOptions, maskWalkColumns } from '../../privacy/storedMasks.js';
import { assertOwnsPhotos } from '../media/ownership.js';
import { getVisibleWalk, lockOwnWalk, type WalkRow } from './queries.js';
import type { WalkInput, WalkUpdate } from './schemas.js';

/**
 * Creates the walk, or replaces the viewer's walk with this ID. After a lost response the phone
 * cannot know which applies, and its copy may have been edited or extended since.
 */
export function saveWalk({ database, viewerId }: ViewerContext, walk: WalkInput): Promise<WalkRow> {
  return database.transaction().execute(async transaction => {
    const maskOptions = await lockOwnerMaskOptions(transaction, viewerId);
    await assertOwnsPhotos(transaction, viewerId, walk.photoIds ?? []);
    const columns = {
      ...walk,
      ...maskWalkColumns(walk, maskOptions),
      timeOffsetsSeconds: JSON.stringify(walk.timeOffsetsSeconds ?? []),
      altitudesM: JSON.stringify(walk.altitudesM ?? []),
      // A followed route that has since been deleted must not cost the user their walk.
      routeId: transaction
        .selectFrom('routes')
        .select('id')
        .where('id', '=', walk.routeId ?? null)
        .forKeyShare(),
      updatedAt: new Date(),
    };
    await transaction
      .insertInto('walks')
      .values({ ...columns, ownerId: viewerId })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(columns).where('walks.ownerId', '=', viewerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(createIdConflictError);
    return getVisibleWalk(transaction, viewerId, walk.id);
  });
}

export function updateWalkDetails(
  { database, viewerId }: ViewerContext,
  walkId: string,
  changes: WalkUpdate,
): Promise<WalkRow> {
  return database.transaction().execute(async transaction => {
    await lockOwnWalk(transaction, viewerId, walkId);
    await assertOwnsPhotos(transaction, viewerId, changes.photoIds ?? []);
    await transaction
      .updateTable('walks')
      .set({ ...changes, updatedAt: new Date() })
      .where('id', '=', walkId)
      .execute();
    return getVisibleWalk(transaction, viewerId, walkId);
  });
}
