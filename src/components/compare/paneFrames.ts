import type { Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';

const GAP = 4;

/** Where each pane lies on the stage. In Ghost both cover all of it. */
export function paneFrames(
  stage: Rect,
  arrangement: 'stacked' | 'sideBySide' | 'ghost',
): Record<Pane, Rect> {
  if (arrangement === 'ghost') return { A: stage, B: stage };
  if (arrangement === 'stacked') {
    const h = (stage.h - GAP) / 2;
    return { A: { ...stage, h }, B: { ...stage, h, y: stage.y + h + GAP } };
  }
  const w = (stage.w - GAP) / 2;
  return { A: { ...stage, w }, B: { ...stage, w, x: stage.x + w + GAP } };
}
