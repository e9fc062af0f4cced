import type { Pacer } from '../pacer';
import { examinePeak, type Candidate } from './candidate';
import type { Peak } from './peaks';
import { scanLags } from './scanLags';
import type { ClipSound, OnProgress, SyncResult } from './types';
import { HOP_MS } from './units';
import { decide } from './verdict';

/** About a second. */
const MIN_FRAMES = 32;
/** A peak under this share of the highest can neither win nor tie. */
const CONTENDER_SHARE = 0.6;
/** Weak peaks are never listed as repeats, so only the first few of them matter. */
const WEAK_HEIGHT = 8;
const MAX_WEAK = 3;
/** Peaks beyond the limit can only veto, and the highest do that. */
const MAX_OUTSIDE = 2;
/** Echo can push a peak this far past the limit. */
const ECHO_MS = 100;
/** The correlation's share of the progress. */
const CORRELATION_SHARE = 0.8;

/** The peaks that are worth a look at the waveform. Most often that is only the highest. */
function contendersOf(peaks: Peak[], maxOffsetMs: number): Peak[] {
  const high = peaks.filter(
    ({ height }, rank) =>
      height >= CONTENDER_SHARE * peaks[0].height && (rank < MAX_WEAK || height >= WEAK_HEIGHT),
  );
  const outside = high.filter(({ lag }) => Math.abs(lag) * HOP_MS > maxOffsetMs + ECHO_MS);
  if (outside.length === high.length) return [];
  return high.filter(peak => outside.indexOf(peak) < MAX_OUTSIDE);
}

/** Finds the offset, of at most `maxOffsetMs` either way, at which B's music is A's. */
export async function matchClips(
  a: ClipSound,
  b: ClipSound,
  maxOffsetMs: number,
  pacer: Pacer,
  onProgress: OnProgress = () => {},
): Promise<SyncResult> {
  if (Math.min(a.bands[0].length, b.bands[0].length) < MIN_FRAMES) return { kind: 'none' };
  const peaks = await scanLags(a, b, pacer, share => onProgress(CORRELATION_SHARE * share));
  const contenders = contendersOf(peaks, maxOffsetMs);
  const candidates: Candidate[] = [];
  for (const peak of contenders) {
    candidates.push(await examinePeak(a, b, peak, pacer));
    onProgress(1 - (1 - CORRELATION_SHARE) * (1 - candidates.length / contenders.length));
  }
  const next = peaks.find(({ height }) => height < CONTENDER_SHARE * peaks[0].height);
  return decide(candidates, {
    maxOffsetMs,
    unheardMs: Math.max(a.durationMs - a.spanMs, b.durationMs - b.spanMs),
    nextHeight: next?.height ?? 0,
  });
}
