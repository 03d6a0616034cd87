/** A scenario may hold a request open on purpose, to show a loading state. */
const TASK_TIMEOUT_MS = 5000;

/** A response reaches the store a few turns of the event loop after its last byte. */
const IDLE_TURN_COUNT = 3;

export type TrackTask = <Result>(task: Promise<Result>) => Promise<Result>;

interface TaskTracker {
  trackTask: TrackTask;
  waitForIdle(): Promise<void>;
}

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createTaskTracker(): TaskTracker {
  let pendingTaskCount = 0;
  return {
    trackTask(task) {
      pendingTaskCount++;
      void Promise.race([Promise.allSettled([task]), waitForTimeout(TASK_TIMEOUT_MS)]).then(
        () => pendingTaskCount--,
      );
      return task;
    },
    async waitForIdle() {
      let idleTurnCount = 0;
      while (idleTurnCount < IDLE_TURN_COUNT) {
        await waitForTimeout(0);
        idleTurnCount = pendingTaskCount === 0 ? idleTurnCount + 1 : 0;
      }
    },
  };
}
