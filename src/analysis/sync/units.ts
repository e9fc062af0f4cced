import { SYNC_SAMPLE_RATE } from '../../constants/limits';

export const SAMPLES_PER_MS = SYNC_SAMPLE_RATE / 1000;
/** Samples in one spectrum. */
export const FRAME = 512;
/** Samples from one frame to the next. */
export const HOP = 256;
export const HOP_MS = HOP / SAMPLES_PER_MS;
