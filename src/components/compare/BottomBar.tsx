import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Clip, Playback, TimeRange } from '../../playback/types';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { Glass } from '../Glass';
import { useWideBars } from '../player/PlayerFrame';
import { SpeedChips } from '../player/SpeedChips';
import { TransportRow } from '../player/TransportRow';
import { Nudges } from './Nudges';

interface Props {
  session: Session;
  playback: Playback;
  b: Clip;
  overlap: TimeRange | null;
  ghostSlider: ReactNode;
}

export function BottomBar({ session, playback, b, overlap, ghostSlider }: Props): ReactNode {
  const wide = useWideBars();
  const half = wide && bars.grow;
  return (
    <Glass style={bars.panel}>
      <View style={wide && styles.reversed}>
        {ghostSlider}
        <TransportRow
          playback={playback}
          durationMs={session.videoA.durationMs}
          overlap={overlap}
          inMs={session.loopInMs}
          outMs={session.loopOutMs}
        />
      </View>
      <View style={wide && styles.halves}>
        <SpeedChips session={session} style={half} />
        <Nudges sessionId={session.id} offsetMs={session.offsetMs} fpsB={b.fps} style={half} />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: spacing.inset },
  reversed: { flexDirection: 'row-reverse' },
});
