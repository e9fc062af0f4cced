import type { ReactNode } from 'react';
import { LearnPlayer } from '../components/learn/LearnPlayer';
import { SessionGate } from '../components/player/SessionGate';
import type { ScreenProps } from '../navigation/routes';

export function LearnPlayerScreen({ route }: ScreenProps<'LearnPlayer'>): ReactNode {
  return <SessionGate sessionId={route.params.sessionId} player={LearnPlayer} />;
}
