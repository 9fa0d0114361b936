const setUnfrozenTimeout = window.setTimeout.bind(window);

/** Waits in the phone's surroundings, which keep moving while its screen is locked. */
export function waitUnfrozen(delayMs: number): Promise<void> {
  return new Promise(resolve => setUnfrozenTimeout(resolve, delayMs));
}

/**
 * A locked phone runs no JavaScript timers. Returns a switch that holds back the callbacks of
 * timers created after this call, and runs each once on release.
 */
export function installTimerFreeze(): (isFrozen: boolean) => void {
  const heldCallbacks = new Map<number, () => void>();
  let isFrozen = false;

  for (const name of ['setTimeout', 'setInterval'] as const) {
    const schedule = window[name].bind(window);
    const scheduleFreezable = (
      callback: (...values: unknown[]) => void,
      delayMs?: number,
      ...values: unknown[]
    ) => {
      const runCallback = () => callback(...values);
      const timerId: number = schedule(
        () => (isFrozen ? heldCallbacks.set(timerId, runCallback) : runCallback()),
        delayMs,
      );
      return timerId;
    };
    Object.assign(window, { [name]: scheduleFreezable });
  }

  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    const cancel = window[name].bind(window);
    const cancelFreezable = (timerId: number) => {
      heldCallbacks.delete(timerId);
      cancel(timerId);
    };
    Object.assign(window, { [name]: cancelFreezable });
  }

  return shouldFreeze => {
    isFrozen = shouldFreeze;
    if (!isFrozen) {
      heldCallbacks.forEach((runCallback, timerId) => {
        heldCallbacks.delete(timerId);
        runCallback();
      });
    }
  };
}
