import type { AppLifecycle } from "@/services/film-services";

function waitUntilActive(appLifecycle: AppLifecycle, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe(resolveIfDone);
    signal.addEventListener("abort", resolveIfDone);
    resolveIfDone();

    function resolveIfDone(): void {
      if (appLifecycle.getState() !== "active" && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener("abort", resolveIfDone);
      resolve();
    }
  });
}

/**
 * iOS refuses GPU and encoder work in the background. So leaving the app aborts `operation`, and
 * returning runs it again from the start. Rejects once `signal` is aborted.
 */
export async function runInForeground<Result>(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
  operation: (attemptSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  for (;;) {
    await waitUntilActive(appLifecycle, signal);
    if (signal.aborted) throw new Error("The operation was aborted through its signal.");

    const attempt = new AbortController();
    const abortAttempt = (): void => attempt.abort();
    signal.addEventListener("abort", abortAttempt);
    const unsubscribe = appLifecycle.subscribe(() => {
      if (appLifecycle.getState() === "background") abortAttempt();
    });
    try {
      return await operation(attempt.signal);
    } catch (error) {
      // The encoder can fail while the state is still `inactive`, before the background event.
      const isInterrupted = attempt.signal.aborted || appLifecycle.getState() !== "active";
      if (!isInterrupted) throw error;
    } finally {
      unsubscribe();
      signal.removeEventListener("abort", abortAttempt);
    }
  }
}
