import { v4, v5 } from 'uuid';

/** The client generates IDs, so that a repeated request creates nothing twice. */
export function createId(): string {
  return v4();
}

/** The same for the same arguments, so that repeating an interrupted save repeats its IDs too. */
export function deriveId(parentId: string, purpose: 'route' | 'post'): string {
  return v5(purpose, parentId);
}
