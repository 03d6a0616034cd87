type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch, as set on the phone. */
  getTimeMs(): number;
  setTimer(delayMs: number, onElapsed: () => void): CancelTimer;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const cancelTimer = clock.setTimer(delayMs, finishWait);
    signal?.addEventListener('abort', finishWait);

    function finishWait(): void {
      cancelTimer();
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}
