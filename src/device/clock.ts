import type { Clock } from '@/services/clock';

export const deviceClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(delayMs, onElapsed) {
    const timeoutId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
