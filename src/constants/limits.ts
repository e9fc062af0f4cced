export const SPEEDS = [0.25, 0.5, 0.75, 1, 1.25, 1.5] as const;

/** Three times an hour-long class. */
export const MAX_VIDEO_MS = 3 * 60 * 60 * 1000;
export const MAX_TITLE_LENGTH = 60;

export const SYNC_SAMPLE_RATE = 8000;
export const SYNC_SPAN_MS = 60_000;
export const SYNC_MAX_OFFSET_MS = 20_000;
export const SYNC_MIN_CONFIDENCE = 0.3;
export const COARSE_NUDGE_MS = 100;

export const FREE_MAX_ZOOM = 3;
export const PRO_MAX_ZOOM = 8;
export const GHOST_OPACITY = { min: 0.1, max: 0.9, initial: 0.5 } as const;
/** The dancer's height as a share of the pane's, under Smart Auto-Zoom. */
export const DANCER_SHARE = { min: 0.25, max: 0.85, initial: 0.4 } as const;

export const LOST_CONFIDENCE = 0.2;
export const LOST_AFTER_MS = 1000;

export const MIN_LOOP_MS = 500;
export const MAX_SLOTS = 20;
export const MAX_SLOT_NAME_LENGTH = 30;
export const REWIND_MS = 5000;

export const COUNTDOWNS_SEC = [3, 5, 10] as const;
/** The camera preview's width as a share of the screen's shorter side. */
export const PREVIEW_SHARE = { min: 0.2, max: 0.6 } as const;

export const STORE_TIMEOUT_MS = 15_000;
