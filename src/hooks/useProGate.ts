import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { isPro } from '../stores/entitlement';

export type ProFeature = 'ghost' | 'autoZoom' | 'zoom' | 'targets';

/**
 * Gives a function that opens a Pro feature: at once for a subscriber, and otherwise on the way
 * back from the Paywall, if Pro was gained there.
 */
export function useProGate(): (feature: ProFeature, open?: () => void) => void {
  const navigation = useNavigation();
  const wanted = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const open = wanted.current;
      wanted.current = undefined;
      if (isPro()) open?.();
    }, []),
  );

  return useCallback(
    (feature, open) => {
      if (isPro()) return open?.();
      wanted.current = open;
      navigation.navigate('Paywall', { feature });
    },
    [navigation],
  );
}
