import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REWIND_MS } from '../../constants/limits';
import type { Playback } from '../../playback/types';
import { layout } from '../../styles/layout.styles';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { Glass } from '../Glass';
import { useWideBars } from '../player/PlayerFrame';
import { SpeedChips } from '../player/SpeedChips';
import { ToolButton } from '../player/ToolButton';
import { TransportRow } from '../player/TransportRow';
import { LoopTools } from '../player/LoopTools';

interface Props {
  session: Session;
  playback: Playback;
  slots: ReactNode;
}

export function LearnBottomBar({ session, playback, slots }: Props): ReactNode {
  const { t } = useTranslation();
  const { transport } = playback;
  const wide = useWideBars();
  const transportRow = (
    <TransportRow
      playback={playback}
      durationMs={session.videoA.durationMs}
      inMs={session.loopInMs}
      outMs={session.loopOutMs}
    />
  );
  const rewind = (
    <ToolButton
      icon="rotate-ccw"
      label={t('learn.rewind', { seconds: REWIND_MS / 1000 })}
      style={wide && styles.snug}
      onPress={() => transport.seek(transport.positionMs() - REWIND_MS)}
    />
  );

  if (wide) {
    return (
      <Glass style={[bars.panel, layout.row]}>
        <View style={layout.fill}>{transportRow}</View>
        {rewind}
        <SpeedChips session={session} style={styles.speeds} />
      </Glass>
    );
  }
  return (
    <>
      {slots}
      <Glass style={bars.panel}>
        {transportRow}
        <SpeedChips session={session} />
        <View style={layout.row}>
          {rewind}
          <LoopTools session={session} transport={transport} />
        </View>
      </Glass>
    </>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  speeds: { width: '36%', minWidth: 290 },
});
