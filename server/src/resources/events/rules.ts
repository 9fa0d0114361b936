import { ApiError, createForbiddenError } from '../../http/errors.js';
import type { EventSummaryRow } from './summary.js';

export function assertHost(event: EventSummaryRow, userId: string): void {
  if (event.hostId !== userId) {
    throw createForbiddenError('Only the host can do that.');
  }
}

export function assertScheduled({ status }: EventSummaryRow): void {
  if (status === 'cancelled') {
    throw new ApiError(409, 'event_cancelled', 'This event has been cancelled.');
  }
  if (status === 'finished') {
    throw new ApiError(409, 'event_finished', 'This event has finished.');
  }
}
