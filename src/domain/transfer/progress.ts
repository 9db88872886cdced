/** Receives the completed fraction, from 0 to 1. A long task awaits it between batches. */
export type ReportProgress = (fraction: number) => Promise<void>;

const YIELD_INTERVAL_MS = 80;

/** Calls `onProgress` and yields to the event loop at intervals, so that the UI can render. */
export function createProgressReporter(onProgress?: (fraction: number) => void): ReportProgress {
  let lastYieldMs: number | undefined;
  return async fraction => {
    // The interval starts at the first report, which excludes the time spent in the file picker.
    lastYieldMs ??= Date.now();
    if (Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
  };
}
