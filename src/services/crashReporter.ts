export interface CrashReporter {
  /** Records a non-fatal error. `context` names the failed subsystem. Never throws. */
  recordError(error: unknown, context: string): void;
}
