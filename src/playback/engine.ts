import { positionAt, stillAt, type ClockReading } from './clockReading';
import { Deck } from './deck';
import type { Driver } from './driver.types';
import { follow } from './follower';
import { FrameIndex, withinClip, type Frame, type FrameTimes } from './frameIndex';
import type { PlaybackOptions, Transport } from './types';

/** Timers fire late, so a loop turns round when this little wall time is left. */
const LOOP_EARLY_MS = 8;
/** A player that stays halted this long was stopped by the system: a call, or unplugged headphones. */
const INTERRUPTED_AFTER_MS = 1000;

export interface EnginePorts {
  a: Driver;
  b: Driver;
  frameTimes: FrameTimes;
  onClock(reading: ClockReading): void;
  onPlaying(playing: boolean): void;
}

/** `cueing` waits for both players to land on one spot, so that they start together. */
type Phase = 'resting' | 'scrubbing' | 'cueing' | 'rolling';

/** Keeps two players on one clock, and loops. It knows neither React nor the platform. */
export class Engine implements Transport {
  private readonly a: Deck;
  private readonly b: Deck;
  private readonly frames: FrameIndex;
  private phase: Phase = 'resting';
  /** What the user asked for. It outlasts cueing and scrubbing. */
  private playing = false;
  private reading: ClockReading;
  private movedAt = 0;
  private onLastFrame = false;
  /** The players may be released by now, and a late command must not reach them. */
  private closed = false;
  /** A rest that is waiting for the frame index. */
  private pendingRest: { ms: number; steps: number } | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly ports: EnginePorts,
    private options: PlaybackOptions,
  ) {
    this.a = new Deck(ports.a, () => this.tick());
    this.b = new Deck(ports.b, () => this.tick());
    this.frames = new FrameIndex(options.a, ports.frameTimes);
    this.reading = stillAt(withinClip(options.a, options.startMs));
  }

  /** Takes over the players. Returns the function that lets them go. */
  open(): () => void {
    this.closed = false;
    const onLoad = () => this.realign();
    const onError = (pane: 'A' | 'B') => () => {
      this.pause();
      this.options.onError?.(pane);
    };
    const disconnects = [
      this.ports.a.connect({ onLoad, onEnd: () => this.onPlayedOut(), onError: onError('A') }),
      this.ports.b.connect({ onLoad, onEnd: () => this.tick(), onError: onError('B') }),
    ];
    this.applySound();
    this.realign();

    return () => {
      const positionMs = this.positionMs();
      this.setPlaying(false);
      this.park('resting', positionMs);
      [this.a, this.b].forEach(deck => deck.reset());
      disconnects.forEach(disconnect => disconnect());
      this.closed = true;
      this.options.onRest?.(positionMs);
    };
  }

  update(options: PlaybackOptions): void {
    const before = this.options;
    this.options = options;
    if (options.sound !== before.sound) this.applySound();
    if (this.phase !== 'rolling') {
      if (options.offsetMs !== before.offsetMs) this.parkB(this.reading.positionMs);
    } else if (options.speed !== before.speed) this.tick();

    const { loop } = options;
    if (loop?.inMs === before.loop?.inMs && loop?.outMs === before.loop?.outMs) return;
    if (this.isUnderWay && !this.isPlayable(this.positionMs())) this.cue(this.positionMs());
    else this.tick();
  }

  /** Puts both players back where they belong, after the system may have moved them. */
  realign(): void {
    [this.a, this.b].forEach(deck => deck.reset());
    if (this.phase === 'scrubbing') this.scrub(this.positionMs());
    else this.seek(this.positionMs());
  }

  play(): void {
    if (this.playing || this.closed) return;
    this.setPlaying(true);
    if (this.phase === 'scrubbing') return;
    this.cue(this.onLastFrame ? this.startMs : this.positionMs());
  }

  pause(): void {
    if (!this.playing) return;
    const ms = this.exactPositionMs();
    this.setPlaying(false);
    if (this.phase !== 'scrubbing') this.rest(ms, 0);
  }

  toggle(): void {
    if (this.playing) this.pause();
    else this.play();
  }

  seek(ms: number): void {
    if (this.closed) return;
    if (this.phase === 'scrubbing') this.setScrubbing(false);
    if (this.playing) this.cue(ms);
    else this.rest(ms, 0);
  }

  beginScrub(): void {
    if (this.phase === 'scrubbing' || this.closed) return;
    this.park('scrubbing', this.exactPositionMs());
    this.setScrubbing(true);
  }

  scrub(ms: number): void {
    if (this.phase === 'scrubbing') this.park('scrubbing', ms);
    else this.seek(ms);
  }

  endScrub(ms: number): void {
    this.seek(ms);
  }

  step(direction: 1 | -1): void {
    if (this.closed) return;
    const from = this.pendingRest ?? { ms: this.exactPositionMs(), steps: 0 };
    if (this.phase === 'scrubbing') this.setScrubbing(false);
    this.setPlaying(false);
    this.rest(from.ms, from.steps + direction);
  }

  positionMs(): number {
    return positionAt(this.reading, Date.now());
  }

  private get isUnderWay(): boolean {
    return this.phase === 'cueing' || this.phase === 'rolling';
  }

  private get startMs(): number {
    return this.options.loop?.inMs ?? 0;
  }

  private get endMs(): number {
    return Math.min(this.options.loop?.outMs ?? Infinity, this.options.a.durationMs);
  }

  private isPlayable(ms: number): boolean {
    return !this.options.loop || (ms >= this.startMs && ms < this.endMs);
  }

  private exactPositionMs(): number {
    const isLive = this.phase === 'rolling' && this.a.isSettled;
    return isLive ? this.ports.a.positionMs() : this.positionMs();
  }

  private park(phase: Phase, ms: number): void {
    clearTimeout(this.timer);
    this.phase = phase;
    this.pendingRest = null;
    this.onLastFrame = false;
    const positionMs = withinClip(this.options.a, ms);
    this.a.park(positionMs);
    this.parkB(positionMs);
    this.publish(stillAt(positionMs));
  }

  private parkB(positionMs: number): void {
    const { b, offsetMs } = this.options;
    if (b) this.b.park(withinClip(b, positionMs + offsetMs));
  }

  private rest(ms: number, steps: number): void {
    const settle = (frame: Frame) => {
      this.park('resting', frame.middleMs);
      this.onLastFrame = frame.isLast;
      this.options.onRest?.(this.reading.positionMs);
    };
    const request = { ms: withinClip(this.options.a, ms), steps };
    const known = this.frames.peek(request.ms, steps);
    if (known) return settle(known);

    this.park('resting', request.ms);
    this.onLastFrame = steps >= 0 && request.ms === withinClip(this.options.a, Infinity);
    this.pendingRest = request;
    void this.frames.find(request.ms, steps).then(frame => {
      if (this.pendingRest === request) settle(frame);
    });
  }

  private cue(ms: number): void {
    this.park('cueing', this.isPlayable(ms) ? ms : this.startMs);
    this.tick();
  }

  private tick(): void {
    if (!this.isUnderWay || !this.a.isSettled) return;
    const { b, offsetMs, speed, loop, sound } = this.options;
    const now = Date.now();
    if (this.phase === 'cueing') {
      if (b && !this.b.isSettled) return;
      this.phase = 'rolling';
      this.movedAt = now;
    }
    const positionMs = this.a.parkedAtMs ?? this.ports.a.positionMs();
    const hasMoved = positionMs !== this.reading.positionMs;
    if (hasMoved) this.movedAt = now;
    if (now - this.movedAt > INTERRUPTED_AFTER_MS && this.ports.a.isHalted()) return this.pause();

    const turnInMs = loop ? (this.endMs - positionMs) / speed - LOOP_EARLY_MS : Infinity;
    if (turnInMs <= 0 && this.a.parkedAtMs === null) return this.cue(this.startMs);

    // The player that is heard keeps the exact speed, and the silent one is trimmed.
    const correction = b && follow(this.b, b, positionMs + offsetMs, speed);
    const trim = correction?.trim ?? null;
    const rate = speed * (1 + (sound === 'B' ? (trim ?? 0) : 0));
    this.a.roll(rate);
    if (trim !== null) this.b.roll(speed * (1 - (sound === 'A' ? trim : 0)));

    const isMoving = hasMoved || (this.reading.rate > 0 && now === this.reading.takenAt);
    this.publish({ positionMs, takenAt: now, rate: isMoving ? rate : 0, limitMs: this.endMs });
    const waitMs = Math.min(this.ports.a.pollMs, turnInMs, correction?.dueInMs ?? Infinity);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.tick(), Math.max(1, Math.ceil(waitMs)));
  }

  private onPlayedOut(): void {
    if (this.phase !== 'rolling') return;
    if (this.options.loop) return this.cue(this.startMs);
    this.setPlaying(false);
    this.rest(this.options.a.durationMs, 0);
    this.options.onEnd?.();
  }

  private publish(reading: ClockReading): void {
    this.reading = reading;
    this.ports.onClock(reading);
  }

  private setPlaying(playing: boolean): void {
    if (playing === this.playing) return;
    this.playing = playing;
    this.ports.onPlaying(playing);
  }

  private setScrubbing(scrubbing: boolean): void {
    for (const deck of [this.a, this.b]) {
      deck.driver.setScrubbing(scrubbing);
      if (!scrubbing) deck.reset();
    }
  }

  private applySound(): void {
    this.ports.a.setAudible(this.options.sound === 'A');
    this.ports.b.setAudible(this.options.sound === 'B');
  }
}
