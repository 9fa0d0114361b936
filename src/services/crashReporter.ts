export interface CrashReporter {
  /** Never throws. A report that cannot be delivered is dropped. */
  reportError(error: unknown): void;
}
