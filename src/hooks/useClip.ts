import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Clip } from '../playback/types';
import { decoder } from '../services/decoder';
import { library } from '../services/library';
import { MediaError, toMediaError } from '../services/mediaError';
import { replaceVideo, sameFootage } from '../stores/sessions';
import type { VideoRef } from '../types/media';
import type { Pane } from '../types/session';

export interface ClipState {
  /** Both are null while the video is being opened, and when there is none. */
  clip: Clip | null;
  error: MediaError | null;
  retry(): void;
  /** The player lost the video: finds out why, and shows it. */
  fail(): void;
}

async function open(sessionId: string, pane: Pane, video: VideoRef): Promise<Clip> {
  const uri = await library.locate(video);
  const info = await decoder.probe(uri);
  if (!sameFootage(info, video)) {
    // It has been trimmed or cropped in the photo library since it was picked.
    const thumbnail = await decoder.thumbnail(uri, info.durationMs / 2);
    const edited = { ref: { ...video, ...info }, name: null, thumbnail };
    await replaceVideo(sessionId, pane, edited, 'missing');
  }
  return { ...info, uri };
}

/** Opens one of a session's videos. One that failed is tried again on a return to the app. */
export function useClip(sessionId: string, pane: Pane, video: VideoRef | null): ClipState {
  const [attempt, setAttempt] = useState({ playerFailed: false });
  const [result, setResult] = useState<{ video: VideoRef; outcome: Clip | MediaError }>();
  const outcome = result?.video === video ? result.outcome : null;
  const error = outcome instanceof MediaError ? outcome : null;

  useEffect(() => {
    if (!video) return;
    let current = true;
    void open(sessionId, pane, video)
      .then(clip => (attempt.playerFailed ? new MediaError('decodeFailed') : clip), toMediaError)
      .then(opened => current && setResult({ video, outcome: opened }));
    return () => void (current = false);
  }, [sessionId, pane, video, attempt]);

  useEffect(() => {
    if (!error) return;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') setAttempt({ playerFailed: false });
    });
    return () => subscription.remove();
  }, [error]);

  return {
    clip: outcome instanceof MediaError ? null : outcome,
    error,
    retry: () => setAttempt({ playerFailed: false }),
    fail: () => setAttempt({ playerFailed: true }),
  };
}
