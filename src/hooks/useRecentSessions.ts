import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSessions } from '../stores/sessions';
import type { Session } from '../types/session';

/** The last opened first. The list stands still behind other screens, so a player's edits cost nothing here. */
export function useRecentSessions(): Session[] {
  const focused = useIsFocused();
  const live = useSessions(all => (focused ? all : null));
  const [shown, setShown] = useState(useSessions.getState);
  if (live && live !== shown) setShown(live);
  return useMemo(
    () =>
      Object.values(shown)
        .filter(session => !!session)
        .sort((a, b) => b.lastOpenedAt - a.lastOpenedAt),
    [shown],
  );
}
