import { z } from 'zod';
import type { Database } from '../database/connection.js';
import { isEventVisible, isPostVisible, isUserVisible } from '../database/visibility.js';

/** For each kind of topic, selects its subject if the viewer may see it. */
const topicSubjects = {
  post: (database: Database, viewerId: string, id: string) =>
    database.selectFrom('posts').select('id').where('id', '=', id).where(isPostVisible(viewerId)),
  event: (database: Database, viewerId: string, id: string) =>
    database.selectFrom('events').select('id').where('id', '=', id).where(isEventVisible(viewerId)),
  // Each socket joins its own user's topic when it connects.
  user: (database: Database, viewerId: string, id: string) =>
    database.selectFrom('users').select('id').where('id', '=', id).where('id', '=', viewerId),
};

type TopicKind = keyof typeof topicSubjects;
export type Topic = `${TopicKind}:${string}`;

const topicSchema = z.templateLiteral([z.enum(Object.keys(topicSubjects)), ':', z.uuid()]);

export function isTopic(value: unknown): value is Topic {
  return topicSchema.safeParse(value).success;
}

export async function canAccessTopic(
  database: Database,
  viewerId: string,
  topic: Topic,
): Promise<boolean> {
  const [kind, id] = topic.split(':') as [TopicKind, string];
  return (await topicSubjects[kind](database, viewerId, id).executeTakeFirst()) !== undefined;
}

export async function canSeeUser(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(isUserVisible(viewerId))
    .executeTakeFirst();
  return user !== undefined;
}
