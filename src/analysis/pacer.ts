/** Well under the 30 ms at which a stall shows, to leave room for the step that is in hand. */
const SLICE_MS = 12;

/** Cuts long work into slices. In a loop: `if (pacer.due()) await pacer.rest();`. */
export interface Pacer {
  due(): boolean;
  /** Lets the interface run, and rejects once the job is cancelled. */
  rest(): Promise<void>;
}

export class Cancelled extends Error {}

/** `nextTurn` resolves after the host has had a chance to handle input and draw. */
export function createPacer(signal: AbortSignal, nextTurn: () => Promise<unknown>): Pacer {
  let sliceEnd = performance.now() + SLICE_MS;
  return {
    due: () => signal.aborted || performance.now() >= sliceEnd,
    async rest() {
      await nextTurn();
      if (signal.aborted) throw new Cancelled();
      sliceEnd = performance.now() + SLICE_MS;
    },
  };
}
