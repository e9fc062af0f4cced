import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { ComparePlayerScreen } from '../screens/ComparePlayerScreen';
import { CompareSetupScreen } from '../screens/CompareSetupScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LearnPlayerScreen } from '../screens/LearnPlayerScreen';
import { LearnSetupScreen } from '../screens/LearnSetupScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { layout } from '../styles/layout.styles';
import type { Routes } from './routes';

const Stack = createStackNavigator<Routes>();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.ground } };
/** A drag from the edge of a player belongs to its video or its scrubber. */
const player = { gestureEnabled: false };

export function AppStack(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('home.title') }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="CompareSetup" component={CompareSetupScreen} />
        <Stack.Screen name="ComparePlayer" component={ComparePlayerScreen} options={player} />
        <Stack.Screen name="LearnSetup" component={LearnSetupScreen} />
        <Stack.Screen name="LearnPlayer" component={LearnPlayerScreen} options={player} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
