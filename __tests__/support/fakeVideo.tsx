// A stand-in for expo-video whose clock follows Date.now(), so Jest's fake timers move it.
// Use it as: jest.mock('expo-video', () => require('../support/fakeVideo'));
// Its quirks come from reading expo-video's Swift and Kotlin. Its delays are guesses.

import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

type Status = 'idle' | 'loading' | 'readyToPlay' | 'error';
type Listener = (payload: { status: Status }) => void;

export interface FakeTiming {
  loadMs: number;
  seekMs: number;
  /** From `play()` to the first movement. */
  startMs: number;
  /** How fast its clock runs against the wall's. */
  skew: number;
}

const DEFAULT_DURATION_MS = 60_000;
const isAndroid = Platform.OS === 'android';

/** The players that mounted hooks hold, oldest first. */
export const fakePlayers: FakePlayer[] = [];
/** Each address's length. One that is not listed lasts a minute. */
export const fakeDurationsMs = new Map<string, number>();

/** The mounted player of an address. */
export function fakePlayerOf(uri: string): FakePlayer {
  const player = fakePlayers.findLast(candidate => candidate.uri === uri);
  if (!player) throw new Error(`No player has ${uri}`);
  return player;
}

export class FakePlayer {
  status: Status = 'idle';
  muted = false;
  preservesPitch = !isAndroid;
  allowsExternalPlayback = true;
  /** Counts of seeks begun, of those cut short by the next, and of position readings. */
  readonly counts = { seeks: 0, abandonedSeeks: 0, readings: 0 };
  readonly timing: FakeTiming;
  private readonly listeners = new Map<string, Set<Listener>>();
  private atMs = 0;
  private movesFrom = Infinity;
  private rate = 1;
  private wantsToPlay = false;
  private scrubbing = false;
  private lastScrubMs = 0;
  private seekingToMs: number | null = null;
  private timers: Partial<Record<'status' | 'seek' | 'end', ReturnType<typeof setTimeout>>> = {};

  constructor(
    readonly uri: string | null,
    timing: Partial<FakeTiming> = {},
  ) {
    this.timing = { loadMs: 30, seekMs: 40, startMs: 20, skew: 1, ...timing };
    if (uri !== null) this.stall(this.timing.loadMs);
  }

  /** The position of the picture on screen, which tests may read freely. */
  get shownMs(): number {
    const movedMs = Math.max(0, Date.now() - this.movesFrom) * this.rate * this.timing.skew;
    return Math.min(this.durationMs, this.atMs + movedMs);
  }

  get playing(): boolean {
    return this.movesFrom !== Infinity;
  }

  /** During a seek, Android gives the target and iOS the position before. */
  get currentTime(): number {
    this.counts.readings++;
    return (isAndroid ? Math.floor(this.seekingToMs ?? this.shownMs) : this.shownMs) / 1000;
  }

  set currentTime(seconds: number) {
    const ms = Math.min(this.durationMs, isAndroid ? Math.floor(seconds * 1000) : seconds * 1000);
    if (!isAndroid && this.scrubbing) {
      if (ms === this.lastScrubMs) return;
      this.lastScrubMs = ms;
    }
    this.counts.seeks++;
    if (this.seekingToMs !== null) this.counts.abandonedSeeks++;
    this.change(() => (this.seekingToMs = ms));
    if (isAndroid) this.setStatus('loading');
    this.after('seek', this.timing.seekMs, () => {
      this.change(() => {
        this.atMs = ms;
        this.seekingToMs = null;
      });
      if (isAndroid) this.setStatus('readyToPlay');
    });
  }

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS, assigning a rate starts playback. */
  set playbackRate(rate: number) {
    this.change(() => {
      this.rate = rate;
      this.wantsToPlay ||= !isAndroid;
    });
  }

  /** On Android, scrubbing mode suppresses playback. */
  set scrubbingModeOptions(options: { scrubbingModeEnabled?: boolean }) {
    this.change(() => (this.scrubbing = options.scrubbingModeEnabled === true));
  }

  play(): void {
    this.change(() => (this.wantsToPlay = true));
  }

  pause(): void {
    this.change(() => (this.wantsToPlay = false));
  }

  addListener(event: string, listener: Listener): { remove(): void } {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  /** Buffers for a while. */
  stall(ms: number): void {
    this.setStatus('loading');
    this.after('status', ms, () => this.setStatus('readyToPlay'));
  }

  /** Loses its file. */
  fail(): void {
    clearTimeout(this.timers.status);
    this.setStatus('error');
  }

  release(): void {
    Object.values(this.timers).forEach(clearTimeout);
  }

  private get durationMs(): number {
    return fakeDurationsMs.get(this.uri ?? '') ?? DEFAULT_DURATION_MS;
  }

  private change(apply: () => unknown): void {
    const now = Date.now();
    const resumesAt = this.playing ? Math.max(now, this.movesFrom) : now + this.timing.startMs;
    this.atMs = this.shownMs;
    apply();
    const isFree = this.seekingToMs === null && !(isAndroid && this.scrubbing);
    const moves = this.wantsToPlay && this.status === 'readyToPlay' && isFree;
    this.movesFrom = moves ? resumesAt : Infinity;
    clearTimeout(this.timers.end);
    if (!moves) return;
    const leftMs = (this.durationMs - this.atMs) / (this.rate * this.timing.skew);
    this.after('end', Math.ceil(resumesAt - now + leftMs), () => this.end());
  }

  /** Android goes idle but still wants to play, so that a seek resumes it. */
  private end(): void {
    if (isAndroid) this.setStatus('idle');
    else this.pause();
    this.emit('playToEnd');
  }

  private setStatus(status: Status): void {
    if (status === this.status) return;
    this.change(() => (this.status = status));
    this.emit('statusChange');
  }

  private emit(event: string): void {
    this.listeners.get(event)?.forEach(listener => listener({ status: this.status }));
  }

  private after(name: keyof FakePlayer['timers'], ms: number, action: () => void): void {
    clearTimeout(this.timers[name]);
    this.timers[name] = setTimeout(action, ms);
  }
}

export function useVideoPlayer(uri: string | null): FakePlayer {
  const [player] = useState(() => new FakePlayer(uri));
  useEffect(() => {
    fakePlayers.push(player);
    return () => {
      fakePlayers.splice(fakePlayers.indexOf(player), 1);
      player.release();
    };
  }, [player]);
  return player;
}

export function VideoView(): React.JSX.Element {
  return <View />;
}
