import { v4 } from 'uuid';

/** The client generates IDs, so that a repeated request creates nothing twice. */
export function createId(): string {
  return v4();
}
