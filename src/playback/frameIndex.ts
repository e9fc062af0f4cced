import type { VideoInfo } from '../types/media';

export type FrameTimes = (startMs: number, endMs: number) => Promise<number[]>;

export interface Frame {
  /** A seek to a frame's very start often shows the frame before, so seeks aim here. */
  middleMs: number;
  isLast: boolean;
}

/** How far each way the index is read at first: many steps' worth, and still a quick read. */
const REACH_MS = 4000;
/** A position this little short of a frame's start is that start, rounded. */
const ROUNDING_MS = 0.5;

/** The real frames of a clip, read a stretch at a time. */
export class FrameIndex {
  private stretch = { startMs: 0, endMs: -1, times: [] as number[] };

  constructor(
    private readonly clip: VideoInfo,
    private readonly frameTimes: FrameTimes,
  ) {}

  /** The frame `steps` on from the one shown at `ms`. Null if that stretch has not been read. */
  peek(ms: number, steps: number): Frame | null {
    const { startMs, endMs, times } = this.stretch;
    if (ms < startMs || ms > endMs || times.length === 0) return null;
    const last = times.length - 1;
    const begun = times.filter(time => time <= ms + ROUNDING_MS).length;
    if (startMs > 0 && (begun === 0 || begun + steps < 1)) return null;
    const index = Math.min(last, Math.max(0, Math.max(0, begun - 1) + steps));
    if (endMs < this.clip.durationMs && (index === last || begun > last)) return null;
    const frameEndMs = times[index + 1] ?? this.clip.durationMs;
    return { middleMs: (Math.max(0, times[index]) + frameEndMs) / 2, isLast: index === last };
  }

  /** As `peek`, reading what it needs. A file with no readable index counts as evenly spaced. */
  async find(ms: number, steps: number): Promise<Frame> {
    const { durationMs } = this.clip;
    // A screen recording can hold one frame for minutes, so the stretch grows until it is enough.
    for (let reachMs = REACH_MS; ; reachMs *= 4) {
      const startMs = Math.max(0, ms - reachMs);
      const endMs = Math.min(durationMs, ms + reachMs);
      const times = await this.frameTimes(startMs, endMs).catch(() => null);
      if (times) this.stretch = { startMs, endMs, times };
      const frame = this.peek(ms, steps);
      if (frame) return frame;
      if (!times || reachMs >= durationMs) return evenFrame(this.clip, ms, steps);
    }
  }
}

function evenFrame({ durationMs, fps }: VideoInfo, ms: number, steps: number): Frame {
  const last = Math.max(0, Math.round((durationMs * fps) / 1000) - 1);
  const shown = Math.min(last, Math.floor(((ms + ROUNDING_MS) * fps) / 1000));
  const index = Math.min(last, Math.max(0, shown + steps));
  return { middleMs: ((index + 0.5) * 1000) / fps, isLast: index === last };
}

/** The nearest position to `ms` that a seek can reach without ending the clip. */
export function withinClip({ durationMs, fps }: VideoInfo, ms: number): number {
  return Math.max(0, Math.min(ms, durationMs - 500 / fps));
}
