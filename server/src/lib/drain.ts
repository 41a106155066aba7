import { EventEmitter, once } from 'node:events';

/** Counts the running requests and socket events, so that a shutdown can wait for them. */
export interface Drain {
  /** True from the call of `waitUntilIdle` on. */
  readonly isDraining: boolean;
  /** Returns the function to call when the operation has finished. */
  startOperation(): () => void;
  waitUntilIdle(): Promise<void>;
}

export function createDrain(): Drain {
  const events = new EventEmitter();
  let runningCount = 0;
  let isDraining = false;

  function finishOperation(): void {
    runningCount -= 1;
    if (runningCount === 0) events.emit('idle');
  }

  return {
    get isDraining() {
      return isDraining;
    },
    startOperation() {
      runningCount += 1;
      return finishOperation;
    },
    async waitUntilIdle() {
      isDraining = true;
      if (runningCount > 0) await once(events, 'idle');
    },
  };
}
