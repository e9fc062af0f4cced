import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transport } from '../../playback/types';
import { updateSession } from '../../stores/sessions';
import type { Session } from '../../types/session';
import { markIn, markOut } from './loopMarks';
import { ToolButton } from './ToolButton';

interface Props {
  session: Session;
  transport: Transport;
}

/** In, Out, Clear and Loop, for a row of tools. */
export function LoopTools({ session, transport }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, looping, loopInMs, loopOutMs } = session;
  return (
    <>
      <ToolButton
        icon="m:ray-start"
        label={t('player.markIn')}
        onPress={() => markIn(session, transport.positionMs())}
      />
      <ToolButton
        icon="m:ray-end"
        label={t('player.markOut')}
        onPress={() => markOut(session, transport.positionMs())}
      />
      <ToolButton
        icon="x"
        label={t('player.clearMarks')}
        disabled={loopInMs === null && loopOutMs === null}
        onPress={() => updateSession(id, { loopInMs: null, loopOutMs: null })}
      />
      <ToolButton
        icon="repeat"
        label={t('player.loop')}
        on={looping}
        onPress={() => updateSession(id, { looping: !looping })}
      />
    </>
  );
}
