/** Where A was at one moment, from which its position at later moments follows. */
export interface ClockReading {
  positionMs: number;
  /** When, by `Date.now()`, which the JavaScript and UI threads share. */
  takenAt: number;
  /** 0 while A stands still. */
  rate: number;
  /** The end of the loop or the clip. */
  limitMs: number;
}

export function stillAt(positionMs: number): ClockReading {
  return { positionMs, takenAt: 0, rate: 0, limitMs: positionMs };
}

export function positionAt(reading: ClockReading, now: number): number {
  'worklet';
  return Math.min(reading.limitMs, reading.positionMs + (now - reading.takenAt) * reading.rate);
}
