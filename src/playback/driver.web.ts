import type { VideoPlayer } from 'expo-video';
import type { Driver, DriverEvents } from './driver.types';

/** A player's view and its listener, which may arrive in either order. */
interface Link {
  video?: HTMLVideoElement;
  events?: DriverEvents;
}

const links = new WeakMap<VideoPlayer, Link>();

function linkOf(player: VideoPlayer): Link {
  const link = links.get(player) ?? {};
  links.set(player, link);
  return link;
}

/**
 * Drives the <video> element itself, because expo-video's web player neither says when a seek has
 * finished nor handles a refused `play()`.
 */
export function createDriver(player: VideoPlayer): Driver {
  const link = linkOf(player);
  const hasReached = (readyState: number) => (link.video?.readyState ?? 0) >= readyState;

  return {
    pollMs: 50,

    connect(events) {
      link.events = events;
      return () => {
        link.events = undefined;
      };
    },

    isLoaded: () => hasReached(HTMLMediaElement.HAVE_METADATA),
    isBusy: () => !hasReached(HTMLMediaElement.HAVE_CURRENT_DATA) || link.video?.seeking === true,
    isHalted: () => link.video?.paused === true,
    positionMs: () => player.currentTime * 1000,

    seek(ms) {
      player.currentTime = ms / 1000;
    },

    play(rate) {
      player.playbackRate = rate;
      // An ended element would start over. A refusal shows as `isHalted`.
      if (link.video?.paused && !link.video.ended) link.video.play().catch(() => {});
    },

    pause: () => player.pause(),

    setAudible(audible) {
      player.muted = !audible;
      // Chromium's pitch correction jumps the clock by 25 ms when a trimmed rate returns to 1.
      player.preservesPitch = audible;
    },

    // Browsers have no scrubbing mode.
    setScrubbing() {},
  };
}

/** Hands a mounted <video> to its player's driver. Returns the function that takes it back. */
export function attachView(player: VideoPlayer, nativeView: unknown): () => void {
  const link = linkOf(player);
  const video = nativeView as HTMLVideoElement;
  const mounted = new AbortController();
  const { signal } = mounted;
  link.video = video;
  video.addEventListener('loadedmetadata', () => link.events?.onLoad(), { signal });
  video.addEventListener('ended', () => link.events?.onEnd(), { signal });
  video.addEventListener('error', () => link.events?.onError(), { signal });
  if (video.readyState >= HTMLMediaElement.HAVE_METADATA) link.events?.onLoad();

  return () => {
    mounted.abort();
    if (link.video === video) link.video = undefined;
  };
}
