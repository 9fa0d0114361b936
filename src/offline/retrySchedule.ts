const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

export interface RetrySchedule {
  /** Delays the item, for twice as long as after its previous failure. */
  recordFailure(id: string): void;
  reset(id: string): void;
  resetAll(): void;
}

/** Exponential backoff with jitter, per item. `onChange` receives the IDs that must wait. */
export function createRetrySchedule(onChange: (delayedIds: string[]) => void): RetrySchedule {
  const failureCounts = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function endDelays(ids: string[]) {
    for (const id of ids) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    }
    onChange([...timers.keys()]);
  }

  return {
    recordFailure(id) {
      const failureCount = failureCounts.get(id) ?? 0;
      failureCounts.set(id, failureCount + 1);
      const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
      const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
      timers.set(
        id,
        setTimeout(() => endDelays([id]), delayMs),
      );
      onChange([...timers.keys()]);
    },
    reset(id) {
      failureCounts.delete(id);
      endDelays([id]);
    },
    resetAll() {
      failureCounts.clear();
      endDelays([...timers.keys()]);
    },
  };
}
