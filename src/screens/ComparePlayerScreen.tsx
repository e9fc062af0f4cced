import type { ReactNode } from 'react';
import { ComparePlayer } from '../components/compare/ComparePlayer';
import { SessionGate } from '../components/player/SessionGate';
import type { ScreenProps } from '../navigation/routes';

export function ComparePlayerScreen({ route }: ScreenProps<'ComparePlayer'>): ReactNode {
  return <SessionGate sessionId={route.params.sessionId} player={ComparePlayer} />;
}
