import type { FrameReader } from '../../types/media';
import { MediaError, throwMediaError } from '../mediaError';

/** Starting again at a keyframe pays off once it skips this much decoding. */
const JUMP_BEYOND_MS = 1000;
/** Decoders round times to microseconds, so a frame may fall just short of its indexed time. */
const ROUNDING_MS = 0.01;

/** A platform's decoder, which only runs forwards. */
export interface FrameStream extends Pick<FrameReader, 'pixels' | 'close'> {
  keyframeBefore(ms: number): Promise<number>;
  /** Starts again, early enough to give the frame that is on show at `ms`. */
  start(ms: number): Promise<void>;
  /** Holds the first further frame at or after `minMs`. Gives its time, or null at the end. */
  next(minMs: number): Promise<number | null>;
}

/** Adds seeking, skipping by keyframes and recovery to a stream. */
export function createFrameReader(stream: FrameStream): FrameReader {
  /** No frame before this is given. */
  let positionMs = 0;
  let state: 'stopped' | 'running' | 'ended' = 'stopped';
  let holdsFrame = false;

  async function restart(fromMs: number) {
    state = 'stopped';
    // Without the allowance, a start at a keyframe would fall back to the one before.
    await stream.start(fromMs + 2 * ROUNDING_MS);
    return stream.next(fromMs);
  }

  async function canJump(toMs: number) {
    const worthwhileMs = positionMs + JUMP_BEYOND_MS;
    return toMs > worthwhileMs && (await stream.keyframeBefore(toMs)) > worthwhileMs;
  }

  async function advance(minMs: number) {
    holdsFrame = false;
    if (state === 'ended' || minMs === Infinity) return null;
    const fromMs = Math.max(positionMs, minMs) - ROUNDING_MS;
    const startsAgain = state === 'stopped' || (await canJump(fromMs));
    // A phone takes decoders away from an app in the background, so each step gets a second try.
    const ms = await (startsAgain ? restart(fromMs) : stream.next(fromMs)).catch(() =>
      restart(fromMs),
    );
    state = ms === null ? 'ended' : 'running';
    holdsFrame = ms !== null;
    if (ms !== null) positionMs = ms + 2 * ROUNDING_MS;
    return ms;
  }

  return {
    async seek(ms) {
      const keyframeMs = await stream
        .keyframeBefore(Math.max(0, ms) + ROUNDING_MS)
        .catch(throwMediaError);
      positionMs = Math.max(0, keyframeMs);
      state = 'stopped';
    },
    advance: minMs => advance(minMs).catch(throwMediaError),
    async pixels(rect, w, h) {
      if (!holdsFrame) throw new MediaError('decodeFailed', 'no frame is held');
      return stream.pixels(rect, w, h).catch(throwMediaError);
    },
    close: () => stream.close().catch(throwMediaError),
  };
}
