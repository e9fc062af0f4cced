import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Brings a UI-thread value that seldom changes into React. Null keeps the last one. */
export function useUiValue<Value extends string | number>(
  value: Pick<DerivedValue<Value | null>, 'get'>,
  initial: Value,
): Value {
  const [known, setKnown] = useState(initial);
  useAnimatedReaction(
    () => value.get(),
    (now, before) => {
      if (now !== null && now !== before) scheduleOnRN(setKnown, now);
    },
  );
  return known;
}
