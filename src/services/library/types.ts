import type { PickedVideo, VideoRef } from '../../types/media';

export type SampleClip = 'reference' | 'take';

/** One platform's way to choose videos and to find them again. */
export interface VideoSource {
  /** Opens the system picker. Null when the user cancels. A refused file leaves nothing stored. */
  pick(): Promise<PickedVideo | null>;
  /** An address that both expo-video and the decoder can open now. */
  locate(ref: VideoRef): Promise<string>;
  /**
   * Lets go of the app's own copies of all videos but those whose `assetId` is in `inUse`, which must
   * include any that are picked and not yet saved. It never touches the user's library.
   */
  dropUnused(inUse: readonly string[]): Promise<void>;
}

/** Where the user's videos live. Every call rejects with a `MediaError`. */
export interface VideoLibrary extends VideoSource {
  /** One of the two clips that ship with the app. */
  sample(clip: SampleClip): Promise<PickedVideo>;
}
