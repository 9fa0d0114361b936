import type { Database } from '../../database/connection.js';

/** Leaves the user's routes and reviews without their photos or any link to the person. */
export async function anonymizeContributions(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('routes')
    .set({ ownerId: null, sourceWalkId: null, photoIds: [] })
    .where('ownerId', '=', userId)
    .execute();
  await database
    .updateTable('reviews')
    .set({ authorId: null, photoIds: [] })
    .where('authorId', '=', userId)
    .execute();
}

/** Reports have no foreign key to their target. Those about routes and reviews stay open. */
export async function deleteReportsAboutUser(database: Database, userId: string): Promise<void> {
  await database
    .deleteFrom('reports')
    .where('targetId', 'in', query =>
      query.selectFrom('reportTargets').select('targetId').where('authorId', '=', userId),
    )
    .execute();
}
