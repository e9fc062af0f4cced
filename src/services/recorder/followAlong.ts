import { createStore } from 'zustand';
import { RecordingError, type RecordingFailure } from './recordingError';
import type { LiveCamera, Obstacle, RecorderAccess } from './types';

export type FollowAlongState =
  | { phase: 'closed' }
  | { phase: 'blocked'; obstacle: Obstacle }
  /** The preview is up, but has no picture yet. */
  | { phase: 'opening' }
  | { phase: 'idle' }
  | { phase: 'countdown'; secondsLeft: number }
  | { phase: 'recording'; startedAt: number; startedRefMs: number }
  | { phase: 'saving' };

export interface FollowAlongPorts {
  access: RecorderAccess;
  reference: { play(): void; pause(): void; seek(ms: number): void; positionMs(): number };
  onSaved(): void;
  onFailed(reason: RecordingFailure): void;
}

/** From the countdown until the clip is saved, the camera must stay as it is. */
export function isTakeUnderWay({ phase }: FollowAlongState): boolean {
  return phase === 'countdown' || phase === 'recording' || phase === 'saving';
}

/** Records takes along with the reference. A call that does not fit the phase does nothing. */
export class FollowAlong {
  readonly store = createStore<FollowAlongState>(() => ({ phase: 'closed' }));
  private camera: LiveCamera | null = null;
  /** The camera of the take under way, which Android may meanwhile replace. */
  private recordingCamera: LiveCamera | null = null;
  private countdown?: ReturnType<typeof setTimeout>;

  constructor(private readonly ports: FollowAlongPorts) {}

  readonly open = async (): Promise<void> => {
    const before = this.state;
    if (before.phase !== 'closed' && before.phase !== 'blocked') return;
    const obstacle = await this.ports.access.requestCapture().catch(() => 'noCamera' as const);
    if (this.state !== before) return;
    this.enter(obstacle ? { phase: 'blocked', obstacle } : { phase: 'opening' });
  };

  readonly close = (): void => {
    if (!isTakeUnderWay(this.state)) this.enter({ phase: 'closed' });
  };

  readonly setCamera = (camera: LiveCamera | null): void => {
    this.camera = camera;
    const { phase } = this.state;
    if (phase === 'opening' || phase === 'idle') this.standBy();
  };

  readonly loseCamera = (): void => {
    this.stop();
    if (!isTakeUnderWay(this.state)) this.enter({ phase: 'blocked', obstacle: 'noCamera' });
  };

  /** Asks to save before it counts down, so that a take is never lost to a refusal. */
  readonly start = async (countdownSec: number): Promise<void> => {
    const before = this.state;
    if (before.phase !== 'idle') return;
    const obstacle = await this.ports.access.requestSaving().catch(() => 'library' as const);
    // A second tap, or a closed preview, finds the state changed.
    if (this.state !== before) return;
    if (obstacle) return this.enter({ phase: 'blocked', obstacle });
    this.ports.reference.pause();
    this.countDown(countdownSec);
  };

  /** Cancels the countdown, or ends the take and saves it. */
  readonly stop = (): void => {
    clearTimeout(this.countdown);
    if (this.state.phase === 'countdown') this.standBy();
    if (this.state.phase !== 'recording') return;
    this.endTake();
    this.recordingCamera?.stop();
  };

  private get state(): FollowAlongState {
    return this.store.getState();
  }

  private enter(state: FollowAlongState): void {
    this.store.setState(state, true);
  }

  private standBy(): void {
    const phase = this.camera ? 'idle' : 'opening';
    if (phase !== this.state.phase) this.enter({ phase });
  }

  private countDown(secondsLeft: number): void {
    if (secondsLeft === 0) return void this.record();
    this.enter({ phase: 'countdown', secondsLeft });
    this.countdown = setTimeout(() => this.countDown(secondsLeft - 1), 1000);
  }

  private async record(): Promise<void> {
    const { reference, onSaved, onFailed } = this.ports;
    this.recordingCamera = this.camera;
    try {
      if (!this.camera) throw new RecordingError('recordFailed');
      const recording = this.camera.record();
      reference.play();
      this.enter({
        phase: 'recording',
        startedAt: Date.now(),
        startedRefMs: reference.positionMs(),
      });
      const take = await recording.finally(() => this.endTake());
      await take.save();
      onSaved();
    } catch (error) {
      onFailed(error instanceof RecordingError ? error.reason : 'recordFailed');
    }
    this.standBy();
  }

  /** The reference goes back to where the take began, ready for another. */
  private endTake(): void {
    const { state } = this;
    if (state.phase !== 'recording') return;
    this.enter({ phase: 'saving' });
    this.ports.reference.pause();
    this.ports.reference.seek(state.startedRefMs);
  }
}
