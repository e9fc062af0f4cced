import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import type { Driver } from './driver.types';

/** Far less than a frame, yet enough for iOS to see a new target. */
const DISTINCT_TARGET_MS = 0.01;

/** Drives AVPlayer or ExoPlayer through expo-video. */
export function createDriver(player: VideoPlayer): Driver {
  let loaded = false;
  let scrubbing = false;
  let lastScrubMs = 0;

  return {
    // Android blocks on the main thread for every reading.
    pollMs: Platform.OS === 'android' ? 250 : 100,

    connect(events) {
      player.preservesPitch = true;
      player.allowsExternalPlayback = false;
      const onStatus = ({ status }: Pick<VideoPlayer, 'status'>) => {
        if (status === 'error') events.onError();
        if (status !== 'readyToPlay' || loaded) return;
        loaded = true;
        events.onLoad();
      };
      const subscriptions = [
        player.addListener('statusChange', onStatus),
        player.addListener('playToEnd', events.onEnd),
      ];
      onStatus(player);
      return () => subscriptions.forEach(subscription => subscription.remove());
    },

    isLoaded: () => loaded,
    isBusy: () => player.status === 'loading',
    isHalted: () => !player.playing && player.status !== 'loading',
    positionMs: () => player.currentTime * 1000,

    seek(ms) {
      let targetMs = ms;
      if (scrubbing) {
        // iOS drops a scrub to its previous scrub's target, even if it has played since.
        if (targetMs === lastScrubMs) targetMs += DISTINCT_TARGET_MS;
        lastScrubMs = targetMs;
      }
      player.currentTime = targetMs / 1000;
    },

    play(rate) {
      // Assigning the rate starts playback on iOS, so it is assigned nowhere else.
      player.playbackRate = rate;
      player.play();
    },

    pause: () => player.pause(),

    setAudible(audible) {
      player.muted = !audible;
    },

    setScrubbing(enabled) {
      scrubbing = enabled;
      player.scrubbingModeOptions = { scrubbingModeEnabled: enabled };
    },
  };
}

/** A phone's player works without its view, so there is nothing to attach. */
export function attachView(_player: VideoPlayer, _nativeView: unknown): () => void {
  return () => {};
}
