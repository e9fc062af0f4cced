import { AppState } from 'react-native';

/** Resolves once the app is in front. A phone gives no decoder to an app in the background. */
export function inForeground(): Promise<void> {
  return new Promise(resolve => {
    // iOS can take a decoder away before it reports more than `inactive`.
    const state = AppState.currentState;
    if (state !== 'background' && state !== 'inactive') return resolve();
    const subscription = AppState.addEventListener('change', next => {
      if (next !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
