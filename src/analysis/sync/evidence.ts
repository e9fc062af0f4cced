import { sharedLevel } from './agreement';
import type { Candidate } from './candidate';

/** What unrelated waveforms give. */
const CHANCE_CLARITY = 0.5;
/**
 * Bounds on the waveform's say. Walking with the phone can blur it away, so a very high peak counts
 * without it. Other songs may use the very same samples, so a low peak never counts for much.
 */
const CLARITY_GAIN = { min: 0.1, max: 2 };
/** Other songs at the same tempo, and the same song at another speed, stay under this. */
const REAL_EVIDENCE = 12;
/** The evidence that the best of a few thousand lags has by chance. */
const CHANCE_EVIDENCE = 4;
/** Exact repeats measure up to 13% apart. With this, such a lead stays under the threshold. */
const LEAD_SCALE = 0.45;
/** Added to the scale in inverse proportion to the evidence: weak peaks need a longer lead. */
const LEAD_NOISE = 8;

function evidenceOf({ height, clarity }: Candidate): number {
  const gain = Math.min(CLARITY_GAIN.max, Math.max(CLARITY_GAIN.min, clarity - CHANCE_CLARITY));
  return height * Math.sqrt(gain);
}

/** Whether the music fits here beyond what chance can do. */
export function isReal(candidate: Candidate): boolean {
  return evidenceOf(candidate) >= REAL_EVIDENCE;
}

/** More overlap is no merit between two real fits, until one has over twice the other's. */
function fitAgainst(one: Candidate, other: Candidate): number {
  const extent = Math.min(1, (2 * one.agreement.frames) / other.agreement.frames);
  const level = Math.max(0, sharedLevel(one.agreement, other.agreement));
  return level * one.coherence * Math.sqrt(extent);
}

/** How good `rival` is, with `leader` as 1. */
export function standingOf(rival: Candidate, leader: Candidate): number {
  if (!isReal(rival) || !isReal(leader)) return evidenceOf(rival) / evidenceOf(leader);
  return fitAgainst(rival, leader) / fitAgainst(leader, rival);
}

/** How surely `leader` is better than chance, and than a rival of that standing. It may pass 0–1. */
export function confidenceOver(leader: Candidate, rivalStanding: number): number {
  const evidence = evidenceOf(leader);
  const lead = 1 - Math.max(rivalStanding, CHANCE_EVIDENCE / evidence);
  // Between real fits the only question is noise, and a clear waveform shows that there is little.
  const hasRealRival = Math.min(1, rivalStanding) * evidence >= REAL_EVIDENCE;
  const precision = hasRealRival ? Math.max(evidence, leader.height * leader.clarity) : evidence;
  return lead / (LEAD_SCALE + LEAD_NOISE / precision);
}
