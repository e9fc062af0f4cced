import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Transport } from '../playback/types';
import { useStayAwake } from '../playback/useStayAwake';
import { hapticSuccess, notify } from '../services/notify';
import { recorderAccess } from '../services/recorder/access';
import {
  FollowAlong,
  isTakeUnderWay,
  type FollowAlongState,
} from '../services/recorder/followAlong';

export interface FollowAlongControl {
  flow: FollowAlong;
  state: FollowAlongState;
}

/** Follow-along for a screen. Going to the background or leaving ends a take and saves it. */
export function useFollowAlong(reference: Transport): FollowAlongControl {
  const navigation = useNavigation();
  const [flow] = useState(
    () =>
      new FollowAlong({
        access: recorderAccess,
        reference,
        onSaved() {
          hapticSuccess();
          notify('success', t('learn.camera.saved'));
        },
        onFailed: reason => notify('error', t(`learn.camera.failures.${reason}`)),
      }),
  );
  const state = useStore(flow.store);
  const underWay = isTakeUnderWay(state);
  useStayAwake(underWay);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') flow.stop();
    });
    return () => subscription.remove();
  }, [flow]);

  useFocusEffect(
    useCallback(
      () => () => {
        flow.stop();
        flow.close();
      },
      [flow],
    ),
  );

  // iOS loses a recording whose camera is unmounted, so leaving waits for the save.
  const leaving = useRef<NavigationAction>(null);
  usePreventRemove(underWay, ({ data }) => {
    leaving.current = data.action;
    flow.stop();
  });
  useEffect(() => {
    if (underWay || !leaving.current) return;
    navigation.dispatch(leaving.current);
    leaving.current = null;
  }, [underWay, navigation]);

  return { flow, state };
}
