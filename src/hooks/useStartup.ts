import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fonts } from '../constants/theme';
import { NewerDatabaseError } from '../services/database/connection';
import { claimStorage } from '../services/instance';
import { startEntitlement } from '../stores/entitlement';
import { loadSessions } from '../stores/sessions';
import { loadSettings } from '../stores/settings';

export type StartupFault = 'otherTab' | 'newerData' | 'unreadable';
type StartupState = 'loading' | 'ready' | StartupFault;

async function loadStoredData(): Promise<StartupState> {
  await loadSettings();
  try {
    if (!(await claimStorage())) return 'otherTab';
    await loadSessions();
    await startEntitlement();
    return 'ready';
  } catch (error) {
    return error instanceof NewerDatabaseError ? 'newerData' : 'unreadable';
  }
}

export function useStartup(): StartupState {
  const [state, setState] = useState<StartupState>('loading');
  const [fontsLoaded, fontError] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    Feather,
    MaterialDesignIcons,
  });
  useEffect(() => void loadStoredData().then(setState), []);
  return fontsLoaded || fontError ? state : 'loading';
}
