/** Runs `stop` once, on SIGTERM, on SIGINT or when the returned function is called; then exits. */
export function stopOnSignal(stop: () => Promise<void>): () => void {
  let isStopping = false;
  function stopAndExit() {
    if (!isStopping) {
      isStopping = true;
      void stop().then(() => process.exit(0));
    }
  }
  process.on('SIGTERM', stopAndExit).on('SIGINT', stopAndExit);
  return stopAndExit;
}
