import { t } from 'i18next';
import { SYNC_SPAN_MS } from '../../constants/limits';
import type { SyncStage } from '../../hooks/useSync';

/** The confidences from which a match is called very clear, and good. */
const STRONG = 0.75;
const GOOD = 0.5;

/** Which of the candidates the offset is at, or −1. */
export function candidateIndex(candidatesMs: readonly number[], offsetMs: number): number {
  return candidatesMs.findIndex(ms => Math.round(ms) === offsetMs);
}

/** What to say of the search, given where the offset is now. */
export function syncMessage(stage: SyncStage, offsetMs: number): string {
  switch (stage.kind) {
    case 'listening':
      return t('sync.listening');
    case 'searching':
      return t('sync.searching', { percent: stage.percent });
    case 'failed':
      return t('sync.failed');
    case 'none':
      return t('sync.noMatch');
    case 'repeats': {
      const total = stage.candidatesMs.length;
      const index = candidateIndex(stage.candidatesMs, offsetMs) + 1;
      return index > 0 ? t('sync.candidate', { index, total }) : t('sync.repeats', { total });
    }
    case 'match': {
      if (Math.round(stage.offsetMs) !== offsetMs) return t('sync.drag');
      if (stage.confidence >= STRONG) return t('sync.sure.strong');
      return stage.confidence >= GOOD ? t('sync.sure.good') : t('sync.sure.fair');
    }
    default:
      return t('sync.drag');
  }
}

/** A search without a match may have been too narrow; a match only if part of a clip went unheard. */
export function offersWholeSearch(stage: SyncStage, longestMs: number): boolean {
  if (!('wide' in stage) || stage.wide) return false;
  return stage.kind !== 'match' || longestMs > SYNC_SPAN_MS;
}
