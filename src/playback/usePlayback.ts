import { useFocusEffect } from '@react-navigation/native';
import { useVideoPlayer } from 'expo-video';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { decoder } from '../services/decoder';
import { createDriver } from './driver';
import { Engine } from './engine';
import type { Playback, PlaybackOptions, Transport } from './types';
import { useClock } from './useClock';
import { useStayAwake } from './useStayAwake';

/** Plays one or two clips on one clock. Their addresses are read once: remount to change a clip. */
export function usePlayback(options: PlaybackOptions): Playback {
  const playerA = useVideoPlayer(options.a.uri);
  const playerB = useVideoPlayer(options.b?.uri ?? null);
  const [playing, setPlaying] = useState(false);
  const [clock, onClock] = useClock(options.startMs, playing);
  const [engine] = useState(
    () =>
      new Engine(
        {
          a: createDriver(playerA),
          b: createDriver(playerB),
          frameTimes: (startMs, endMs) => decoder.frameTimes(options.a.uri, startMs, endMs),
          onClock,
          onPlaying: setPlaying,
        },
        options,
      ),
  );
  const [transport] = useState(() => transportOf(engine));

  useLayoutEffect(() => engine.update(options));
  useEffect(() => engine.open(), [engine]);
  useFocusEffect(useCallback(() => transport.pause, [transport]));
  useEffect(() => {
    let wasAway = false;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') engine.pause();
      if (state === 'active' && wasAway) engine.realign();
      if (state !== 'inactive') wasAway = state === 'background';
    });
    return () => subscription.remove();
  }, [engine]);
  useStayAwake(playing);

  return { playerA, playerB, transport, clock, playing };
}

/** Plain functions, which can be passed as handlers and captured by worklets. */
function transportOf(engine: Engine): Transport {
  return {
    play: () => engine.play(),
    pause: () => engine.pause(),
    toggle: () => engine.toggle(),
    seek: ms => engine.seek(ms),
    beginScrub: () => engine.beginScrub(),
    scrub: ms => engine.scrub(ms),
    endScrub: ms => engine.endScrub(ms),
    step: direction => engine.step(direction),
    positionMs: () => engine.positionMs(),
  };
}
