import { sourceOver } from '../../../bench/tasks/sync';
import type { Pacer } from '../../../src/analysis/pacer';
import {
  analyseClip,
  matchClips,
  type ClipSound,
  type SyncResult,
} from '../../../src/analysis/sync';
import {
  SYNC_MAX_OFFSET_MS,
  SYNC_MIN_CONFIDENCE,
  SYNC_SPAN_MS,
} from '../../../src/constants/limits';
import { stereoOf } from '../../support/music';

export const tireless: Pacer = { due: () => false, rest: async () => {} };

export function analyse(sound: Float32Array, spanMs = SYNC_SPAN_MS): Promise<ClipSound> {
  return analyseClip(sourceOver(stereoOf(sound)), spanMs, tireless);
}

export async function sync(a: Float32Array, b: Float32Array): Promise<SyncResult> {
  return matchClips(await analyse(a), await analyse(b), SYNC_MAX_OFFSET_MS, tireless);
}

export async function syncWhole(a: Float32Array, b: Float32Array): Promise<SyncResult> {
  return matchClips(await analyse(a, Infinity), await analyse(b, Infinity), Infinity, tireless);
}

/** Within 5 ms. */
export const near = (ms: number): unknown => expect.closeTo(ms, -1);

export function expectMatch(result: SyncResult, offsetMs: number): void {
  expect(result).toMatchObject({ kind: 'match', offsetMs: near(offsetMs) });
  const confidence = result.kind === 'match' ? result.confidence : 0;
  expect(confidence).toBeGreaterThanOrEqual(SYNC_MIN_CONFIDENCE);
  expect(confidence).toBeLessThanOrEqual(1);
}
