import {
  COARSE_NUDGE_MS,
  FREE_MAX_ZOOM,
  MAX_SLOTS,
  PRO_MAX_ZOOM,
  REWIND_MS,
} from '../../constants/limits';

/** The limits that the guide quotes, so that it stays true when one changes. */
export const GUIDE_FIGURES = {
  nudgeMs: COARSE_NUDGE_MS,
  freeZoom: FREE_MAX_ZOOM,
  proZoom: PRO_MAX_ZOOM,
  slots: MAX_SLOTS,
  rewindSec: REWIND_MS / 1000,
};
