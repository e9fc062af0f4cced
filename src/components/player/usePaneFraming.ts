import { useMemo } from 'react';
import { stillView, type ViewLimits } from '../../analysis/framing/manualView';
import type { Clip } from '../../playback/types';
import { useAllowance } from '../../stores/entitlement';
import { updateSession } from '../../stores/sessions';
import type { SmartCrop } from '../../types/framing';
import type { Rect, Size } from '../../types/geometry';
import type { Framing, Pane, Session } from '../../types/session';

export interface PaneFraming {
  limits: ViewLimits;
  /** The view when no camera moves it. */
  still: Rect;
  /** The user has zoomed or panned away from the smart crop. */
  byHand: boolean;
  /** The smart crop is still being found. */
  cropping: boolean;
  /** Null goes back to the smart crop. */
  onFraming(framing: Framing | null): void;
}

interface Options {
  session: Session;
  pane: Pane;
  clip: Clip;
  crop: SmartCrop | null;
  size: Size;
  mirrored: boolean;
  loose?: boolean;
}

/** A pane's stored zoom and pan, or its smart crop, fitted to its size and the user's zoom range. */
export function usePaneFraming(options: Options): PaneFraming {
  const { session, pane, clip, crop, mirrored, loose = false } = options;
  const { w, h } = options.size;
  const { maxZoom } = useAllowance();
  const framing = session[`framing${pane}`];
  const limits = useMemo(
    () => ({ video: clip, pane: { w, h }, maxZoom, mirrored, loose }),
    [clip, w, h, maxZoom, mirrored, loose],
  );
  const still = useMemo(() => stillView(framing, crop, limits), [framing, crop, limits]);
  return {
    limits,
    still,
    byHand: framing !== null,
    cropping: crop === null,
    onFraming: next => updateSession(session.id, { [`framing${pane}`]: next }),
  };
}
