import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transport } from '../../playback/types';
import { updateSession } from '../../stores/sessions';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { Glass } from '../Glass';
import { markIn, markOut } from '../player/loopMarks';
import { ToolButton } from '../player/ToolButton';
import { useHoldToRepeat } from '../player/useHoldToRepeat';

/** For studying a move: steps both videos by a frame, and loops the overlap or a marked section. */
export function StudyTools({
  session,
  transport,
}: {
  session: Session;
  transport: Transport;
}): ReactNode {
  const { t } = useTranslation();
  const { id, looping, loopInMs, loopOutMs } = session;
  return (
    <Glass style={bars.strip}>
      <ToolButton
        icon="m:step-backward"
        label={t('compare.study.back')}
        {...useHoldToRepeat(() => transport.step(-1))}
      />
      <ToolButton
        icon="m:step-forward"
        label={t('compare.study.forward')}
        {...useHoldToRepeat(() => transport.step(1))}
      />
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
        label={t('compare.study.clear')}
        disabled={loopInMs === null && loopOutMs === null}
        onPress={() => updateSession(id, { loopInMs: null, loopOutMs: null })}
      />
      <ToolButton
        icon="repeat"
        label={t('player.loop')}
        on={looping}
        onPress={() => updateSession(id, { looping: !looping })}
      />
    </Glass>
  );
}
