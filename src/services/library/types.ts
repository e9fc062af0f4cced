import type { PickedVideo, VideoRef } from '../../types/media';

export type SampleClip = 'reference' | 'take';

/** Where the user's videos live. Every call rejects with a `MediaError`. */
export interface VideoLibrary {
  /** Opens the system picker. Null when the user cancels. */
  pick(): Promise<PickedVideo | null>;
  /** One of the two clips that ship with the app. */
  sample(clip: SampleClip): Promise<PickedVideo>;
  /** An address that both expo-video and the decoder can open now. */
  locate(ref: VideoRef): Promise<string>;
  /** Deletes the app's own copies of all videos but `inUse`. It never touches the user's library. */
  dropUnused(inUse: readonly string[]): Promise<void>;
}
