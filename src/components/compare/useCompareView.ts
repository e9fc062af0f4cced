import { useWindowDimensions } from 'react-native';
import { useAllowance } from '../../stores/entitlement';
import type { Pane, Session } from '../../types/session';

/** The session's choices as they apply just now, given its mode, the window and Pro. */
export interface CompareView {
  ghost: boolean;
  autoZoom: boolean;
  mirrorA: boolean;
  sound: Pane;
  /** The session's field for this way up. */
  sideBySideField: 'sideBySideInLandscape' | 'sideBySideInPortrait';
}

/** Nothing is written back, so what needs Pro returns when Pro does. */
export function useCompareView(session: Session): CompareView {
  const allowance = useAllowance();
  const { width, height } = useWindowDimensions();
  const { layout, autoZoom, viewMode, mirrorA, sound, videoA, videoB } = session;
  const wantsB = sound === 'B' || !videoA.hasAudio;
  return {
    ghost: layout === 'ghost' && allowance.ghost,
    autoZoom: autoZoom && allowance.autoZoom && viewMode !== 'focus',
    mirrorA: mirrorA && viewMode === 'zoom',
    sound: wantsB && videoB?.hasAudio ? 'B' : 'A',
    sideBySideField: width > height ? 'sideBySideInLandscape' : 'sideBySideInPortrait',
  };
}
