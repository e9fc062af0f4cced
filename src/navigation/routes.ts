import type { StackScreenProps } from '@react-navigation/stack';
import type { ProFeature } from '../hooks/useProGate';

export type Routes = {
  Home: undefined;
  CompareSetup: undefined;
  ComparePlayer: { sessionId: string };
  LearnSetup: undefined;
  LearnPlayer: { sessionId: string };
  Paywall: { feature?: ProFeature } | undefined;
  Settings: undefined;
  Guide: undefined;
};

export const PLAYER_ROUTES = { compare: 'ComparePlayer', learn: 'LearnPlayer' } as const;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it types useNavigation
    interface RootParamList extends Routes {}
  }
}
