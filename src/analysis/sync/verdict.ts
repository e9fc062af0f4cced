import { SYNC_MIN_CONFIDENCE } from '../../constants/limits';
import type { Candidate } from './candidate';
import { confidenceOver, isReal, standingOf } from './evidence';
import type { SyncResult } from './types';
import { HOP_MS } from './units';

/** A place beyond the search's limit has to be plainly better to veto one inside it. */
const OUTSIDE_WEIGHT = 0.75;
/** An offset just over the limit may be the limit itself, measured with an error. */
const LIMIT_SLACK_MS = 50;
/** The clarity that a match needs, per unit of its best rival's standing, when much is unheard. */
const CLARITY_PER_RIVAL = 8;
/** Above the threshold of a match: a missing place is worse than one more to step through. */
const UNLISTED_CONFIDENCE = 0.45;

export interface Search {
  maxOffsetMs: number;
  /** How much of the longer clip was not analysed. */
  unheardMs: number;
  /** The height of the best peak that was too low to examine, or 0. */
  nextHeight: number;
}

/**
 * A blurred match in a song that repeats may itself be a repeat of a passage that lies past the
 * analysed span. Gives the most confidence that this leaves room for.
 */
function confidenceCap(leader: Candidate, rivalStanding: number, unheardMs: number): number {
  if (unheardMs < leader.agreement.frames * HOP_MS || rivalStanding === 0) return 1;
  return Math.min(1, (SYNC_MIN_CONFIDENCE * leader.clarity) / (CLARITY_PER_RIVAL * rivalStanding));
}

/** A match if one candidate plainly beats the rest, and repeats if several real ones are unbeaten. */
export function decide(candidates: Candidate[], search: Search): SyncResult {
  const isInside = ({ offsetMs }: Candidate) =>
    Math.abs(offsetMs) <= search.maxOffsetMs + LIMIT_SLACK_MS;
  const weighed = (rival: Candidate, place: Candidate) =>
    standingOf(rival, place) * (isInside(rival) ? 1 : OUTSIDE_WEIGHT);
  const inside = candidates.filter(isInside);
  const [best] = inside
    .map(leader => {
      const rivals = candidates.filter(rival => rival !== leader);
      const standings = rivals.map(rival => weighed(rival, leader));
      return { leader, rivalStanding: Math.max(search.nextHeight / leader.height, ...standings) };
    })
    .sort((x, y) => x.rivalStanding - y.rivalStanding);
  if (!best) return { kind: 'none' };

  const { leader, rivalStanding } = best;
  const cap = confidenceCap(leader, rivalStanding, search.unheardMs);
  if (cap < SYNC_MIN_CONFIDENCE) return { kind: 'none' };
  const confidence = Math.min(cap, confidenceOver(leader, rivalStanding));
  if (confidence >= SYNC_MIN_CONFIDENCE) {
    return { kind: 'match', offsetMs: leader.offsetMs, confidence };
  }

  const isBeaten = (place: Candidate) =>
    candidates.some(
      other => confidenceOver(other, 1 / weighed(other, place)) >= UNLISTED_CONFIDENCE,
    );
  const candidatesMs = inside
    .filter(place => isReal(place) && !isBeaten(place))
    .map(place => place.offsetMs)
    .sort((x, y) => x - y);
  return candidatesMs.length > 1 ? { kind: 'repeats', candidatesMs } : { kind: 'none' };
}
