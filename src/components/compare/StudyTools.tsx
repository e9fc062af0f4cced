import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transport } from '../../playback/types';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { Glass } from '../Glass';
import { LoopTools } from '../player/LoopTools';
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
      <LoopTools session={session} transport={transport} />
    </Glass>
  );
}
