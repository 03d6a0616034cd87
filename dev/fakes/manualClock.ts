import type { Clock } from '@/services/clock';

export interface ManualClock extends Clock {
  /** Lets time pass, and runs the timers that become due, earliest first. */
  advance(durationMs: number): Promise<void>;
  /** Changes the time as a user does in the phone's settings; timers keep their delay. */
  setTime(timeMs: number): void;
}

interface Timer {
  dueAtUptimeMs: number;
  onElapsed(): void;
}

/** `waitForIdle` resolves when the work that a timer started has finished. */
export function createManualClock(
  startTimeMs: number,
  waitForIdle: () => Promise<void>,
): ManualClock {
  const timers = new Set<Timer>();
  let uptimeMs = 0;
  let bootTimeMs = startTimeMs;

  function findNextTimer(endUptimeMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueAtUptimeMs <= endUptimeMs)
      .sort((a, b) => a.dueAtUptimeMs - b.dueAtUptimeMs)[0];
  }

  return {
    getTimeMs: () => bootTimeMs + uptimeMs,
    setTime(timeMs) {
      bootTimeMs = timeMs - uptimeMs;
    },
    setTimer(delayMs, onElapsed) {
      const timer = { dueAtUptimeMs: uptimeMs + Math.max(0, delayMs), onElapsed };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const endUptimeMs = uptimeMs + durationMs;
      await waitForIdle();
      for (let timer = findNextTimer(endUptimeMs); timer; timer = findNextTimer(endUptimeMs)) {
        timers.delete(timer);
        uptimeMs = timer.dueAtUptimeMs;
        timer.onElapsed();
        await waitForIdle();
      }
      uptimeMs = endUptimeMs;
    },
  };
}
