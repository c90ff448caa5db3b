import type {CrashReporter} from '../../src/services/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: {message: string; context: string}[] = [];

  recordError(error: unknown, context: string) {
    const message = error instanceof Error ? error.message : String(error);
    this.reports.push({message, context});
  }
}
