import { SYNC_MIN_CONFIDENCE } from '../../constants/limits';
import type { Pacer } from '../pacer';
import { correlateBands } from './correlateBands';
import type { ClipSound, OnProgress, SyncResult } from './types';
import { HOP_MS } from './units';

const MIN_FRAMES = 60;
const NOISE_HEIGHT = 5;

/** Finds where B's music lies in A's, at most `maxOffsetMs` apart. */
export async function matchClips(
  a: ClipSound,
  b: ClipSound,
  maxOffsetMs: number,
  pacer: Pacer,
  onProgress: OnProgress = () => {},
): Promise<SyncResult> {
  const framesA = a.bands[0].length;
  const framesB = b.bands[0].length;
  if (Math.min(framesA, framesB) < MIN_FRAMES) return { kind: 'none' };
  const heights = (await correlateBands(a.bands, b.bands, pacer, onProgress)).map((sum, i) => {
    const overlap = Math.min(i, framesA, framesB, framesA + framesB - i);
    return overlap < MIN_FRAMES ? 0 : sum / 24 ** 2 / Math.sqrt(overlap * a.bands.length);
  });
  const peaks: { offsetMs: number; height: number }[] = [];
  heights.forEach((height, i) => {
    const [left, right] = [heights[i - 1], heights[i + 1]];
    if (height < NOISE_HEIGHT || height <= left || height < right) return;
    const shift = (left - right) / (2 * (left - 2 * height + right));
    peaks.push({ offsetMs: Math.round((i - framesA + shift) * HOP_MS), height });
  });
  const [best, next] = peaks.sort((x, y) => y.height - x.height);
  if (!best || Math.abs(best.offsetMs) > maxOffsetMs) return { kind: 'none' };
  const confidence = Math.min(1, 2 * (1 - (next?.height ?? NOISE_HEIGHT) / best.height));
  if (confidence >= SYNC_MIN_CONFIDENCE)
    return { kind: 'match', offsetMs: best.offsetMs, confidence };
  const candidatesMs = peaks
    .filter(peak => peak.height > Math.max(0.85 * best.height, 2 * NOISE_HEIGHT))
    .map(peak => peak.offsetMs)
    .filter(offsetMs => Math.abs(offsetMs) <= maxOffsetMs)
    .sort((x, y) => x - y);
  return candidatesMs.length > 1 ? { kind: 'repeats', candidatesMs } : { kind: 'none' };
}
