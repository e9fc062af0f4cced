import { REWIND_MS } from '../../constants/limits';
import type { Transport } from '../../playback/types';
import { useKeys, type KeyActions } from '../../services/desktopInput';

/** Space plays, the arrows step a frame or, with Shift, skip 5 s, and H hides the controls. */
export function usePlayerKeys(
  transport: Transport,
  toggleControls: () => void,
  more?: KeyActions,
): void {
  const skip = (ms: number) => () => transport.seek(transport.positionMs() + ms);
  useKeys({
    ' ': transport.toggle,
    ArrowLeft: () => transport.step(-1),
    ArrowRight: () => transport.step(1),
    'Shift+ArrowLeft': skip(-REWIND_MS),
    'Shift+ArrowRight': skip(REWIND_MS),
    h: toggleControls,
    ...more,
  });
}
