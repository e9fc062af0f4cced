import type { Pacer } from '../pacer';
import { addCorrelation } from './correlateBands';
import { findPeaks, type Peak } from './peaks';
import type { ClipSound, OnProgress } from './types';

/** A first pass takes every fourth pair of bands, for a quarter of the work. */
const FIRST_PASS_SHARE = 0.25;
const inFirstPass = (band: number) => (band >> 1) % 4 === 0;
/** A peak this high in the first pass shows its rivals and its skew well enough. */
const PLAIN_HEIGHT = 16;
const PLAIN_RIVAL_SHARE = 0.5;

/** Correlates some of the bands, and the rest only if that leaves any doubt. */
export async function scanLags(
  a: ClipSound,
  b: ClipSound,
  pacer: Pacer,
  onProgress: OnProgress,
): Promise<Peak[]> {
  const sums = new Float32Array(a.bands[0].length + b.bands[0].length);
  const bandsOf = ({ bands }: ClipSound, first: boolean) =>
    bands.filter((_, band) => inFirstPass(band) === first);

  await addCorrelation(bandsOf(a, true), bandsOf(b, true), sums, pacer, share =>
    onProgress(FIRST_PASS_SHARE * share),
  );
  const peaks = await findPeaks(sums, FIRST_PASS_SHARE, a, b, pacer);
  const [best = 0, second = 0] = peaks.map(peak => peak.height);
  if (best >= PLAIN_HEIGHT && second < PLAIN_RIVAL_SHARE * best) return peaks;

  await addCorrelation(bandsOf(a, false), bandsOf(b, false), sums, pacer, share =>
    onProgress(FIRST_PASS_SHARE + (1 - FIRST_PASS_SHARE) * share),
  );
  return findPeaks(sums, 1, a, b, pacer);
}
