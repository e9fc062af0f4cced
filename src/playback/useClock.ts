import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { positionAt, stillAt, type ClockReading } from './clockReading';

/** A reading this little behind the clock is jitter, and waiting for it looks better than going back. */
const JITTER_MS = 60;

/** Carries A's position forward on the UI thread, between the readings given to the function. */
export function useClock(
  startMs: number,
  playing: boolean,
): [SharedValue<number>, (reading: ClockReading) => void] {
  const clock = useSharedValue(startMs);
  const latest = useSharedValue(stillAt(startMs));

  const advance = useCallback(() => {
    'worklet';
    const reading = latest.get();
    if (reading.rate === 0) return;
    const positionMs = positionAt(reading, Date.now());
    if (positionMs > clock.get() || positionMs < clock.get() - JITTER_MS) clock.set(positionMs);
  }, [clock, latest]);
  const frames = useFrameCallback(advance, false);
  useEffect(() => frames.setActive(playing), [frames, playing]);

  const onReading = useCallback(
    (reading: ClockReading) => {
      latest.set(reading);
      if (reading.rate === 0) clock.set(reading.positionMs);
    },
    [clock, latest],
  );
  return [clock, onReading];
}
