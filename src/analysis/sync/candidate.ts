import type { Pacer } from '../pacer';
import { measureAgreement, type Agreement } from './agreement';
import type { Peak } from './peaks';
import { directDelay, likenessOf, type Likeness } from './readResponse';
import { measureResponse } from './response';
import type { ClipSound } from './types';
import { HOP, SAMPLES_PER_MS } from './units';

/** A peak of the envelopes' correlation, after a look at the waveforms. */
export interface Candidate extends Likeness {
  offsetMs: number;
  height: number;
  agreement: Agreement;
}

export async function examinePeak(
  a: ClipSound,
  b: ClipSound,
  { lag, height, skew }: Peak,
  pacer: Pacer,
): Promise<Candidate> {
  const lagSamples = Math.round(lag * HOP);
  const agreement = await measureAgreement(a, b, lag, pacer);
  const response = await measureResponse(a, b, lagSamples, agreement, pacer);
  if (pacer.due()) await pacer.rest();
  const offsetMs = Math.round((lagSamples + directDelay(response, skew)) / SAMPLES_PER_MS);
  return { offsetMs, height, agreement, ...likenessOf(response) };
}
