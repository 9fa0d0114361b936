// Below the 30 s after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `stop` once, on SIGTERM, on SIGINT or when the returned function is called; then exits. */
export function stopOnSignal(stop: () => Promise<void>): () => void {
  let isStopping = false;
  function stopAndExit() {
    if (!isStopping) {
      isStopping = true;
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      void stop().then(() => process.exit(0));
    }
  }
  process.on('SIGTERM', stopAndExit).on('SIGINT', stopAndExit);
  return stopAndExit;
}
