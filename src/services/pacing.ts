import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';
import { createPacer, type Pacer } from '../analysis/pacer';

/** React's scheduler hands the thread to input and drawing without a timer's minimum delay. */
function nextTurn(): Promise<void> {
  return new Promise(resolve => {
    unstable_scheduleCallback(unstable_NormalPriority, () => resolve());
  });
}

export function pacerFor(signal: AbortSignal): Pacer {
  return createPacer(signal, nextTurn);
}
