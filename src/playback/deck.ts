import type { Driver } from './driver.types';

/** No platform reports the end of a seek through expo-video, so it is watched for. */
const LANDING_POLL_MS = 12;
/** Android keeps whole milliseconds, in a 32-bit float. */
const LANDING_TOLERANCE_MS = 3;
/** A seek that has not landed by now never will: the player has settled somewhere nearby. */
const LANDING_TIMEOUT_MS = 1500;

/** One player, either rolling or parked. It has at most one seek in flight, then takes the newest. */
export class Deck {
  /** Where it is parked, or on its way to. Null while it rolls. */
  parkedAtMs: number | null = 0;
  /** How long the last seek took, in wall time. */
  lastSeekMs = 0;
  private rate = 0;
  private sentMs: number | null = null;
  private landing?: ReturnType<typeof setTimeout>;

  constructor(
    readonly driver: Driver,
    private readonly onLanded: () => void,
  ) {}

  /** Loaded, with no seek in flight. */
  get isSettled(): boolean {
    return this.landing === undefined && this.driver.isLoaded();
  }

  park(ms: number): void {
    if (this.parkedAtMs === null) this.driver.pause();
    this.rate = 0;
    this.parkedAtMs = ms;
    if (this.isSettled && ms !== this.sentMs) this.send(ms);
  }

  roll(rate: number): void {
    if (rate === this.rate) return;
    this.rate = rate;
    this.parkedAtMs = null;
    this.sentMs = null;
    this.driver.play(rate);
  }

  /** Stops trusting where the player is, so that the next `park` seeks whatever its target. */
  reset(): void {
    clearTimeout(this.landing);
    this.landing = undefined;
    this.sentMs = null;
  }

  private send(ms: number): void {
    const sentAt = Date.now();
    const watch = () => {
      this.lastSeekMs = Date.now() - sentAt;
      if (!this.hasLanded(ms)) {
        this.landing = setTimeout(watch, LANDING_POLL_MS);
        return;
      }
      this.landing = undefined;
      if (this.parkedAtMs !== null && this.parkedAtMs !== ms) this.send(this.parkedAtMs);
      else this.onLanded();
    };
    this.sentMs = ms;
    this.driver.seek(ms);
    this.landing = setTimeout(watch, LANDING_POLL_MS);
  }

  private hasLanded(ms: number): boolean {
    if (this.lastSeekMs > LANDING_TIMEOUT_MS) return true;
    if (this.driver.isBusy()) return false;
    const isThere = Math.abs(this.driver.positionMs() - ms) <= LANDING_TOLERANCE_MS;
    // On Android the reading waits for the queued seek to begin, and only then is the player busy.
    return isThere && !this.driver.isBusy();
  }
}
