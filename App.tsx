import './src/locales';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Startup } from './src/components/Startup';
import { Toasts } from './src/components/Toasts';
import { colors } from './src/constants/theme';
import { AppStack } from './src/navigation/AppStack';

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Startup>
          <AppStack />
        </Startup>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
