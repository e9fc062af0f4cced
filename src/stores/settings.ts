import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { COUNTDOWNS_SEC } from '../constants/limits';
import { reportSaveFailure } from '../services/notify';

const KEY = 'settings';

/** A field that is absent or damaged takes its default alone. */
const settings = v.object({
  language: v.fallback(v.picklist(['system', 'en', 'zh-Hans']), 'system'),
  autoTips: v.fallback(v.boolean(), true),
  countdownSec: v.fallback(v.picklist(COUNTDOWNS_SEC), 3),
  seenTips: v.fallback(v.array(v.string()), []),
});
export type Settings = v.InferOutput<typeof settings>;

const defaults = v.parse(settings, {});
const stored = v.fallback(v.pipe(v.string(), v.parseJson(), settings), defaults);

export const useSettings = create<Settings>(() => defaults);

/** Settings that cannot be read are not worth refusing to start for. */
export async function loadSettings(): Promise<void> {
  useSettings.setState(v.parse(stored, await AsyncStorage.getItem(KEY).catch(() => null)));
}

export function updateSettings(patch: Partial<Settings>): void {
  useSettings.setState(patch);
  AsyncStorage.setItem(KEY, JSON.stringify(useSettings.getState())).catch(reportSaveFailure);
}
