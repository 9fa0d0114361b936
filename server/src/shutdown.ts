// Below the 30 s after which process managers commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** For failures that the operator must fix, where a stack trace would bury the cause. */
export function exitWithMessage(error: NodeJS.ErrnoException): never {
  const advice = error.code === 'EADDRINUSE' ? '. Stop the other process, or set PORT.' : '';
  console.error(error.message + advice);
  process.exit(1);
}

/** Runs `stop` once, on SIGTERM, on SIGINT or when the returned function is called; then exits. */
export function stopOnSignal(stop: () => Promise<void>): () => void {
  let isStopping = false;
  function stopAndExit() {
    if (!isStopping) {
      isStopping = true;
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      stop().then(() => process.exit(0), exitWithMessage);
    }
  }
  process.on('SIGTERM', stopAndExit).on('SIGINT', stopAndExit);
  return stopAndExit;
}
