import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { colors, spacing, tints } from '../../constants/theme';
import type { Sync } from '../../hooks/useSync';
import { layout } from '../../styles/layout.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { Glass } from '../Glass';
import { PillButton } from '../PillButton';
import { useWideBars } from '../player/PlayerFrame';
import { RoundButton } from '../RoundButton';
import { BeatStrip } from './BeatStrip';
import { candidateIndex, offersWholeSearch, syncMessage } from './syncMessage';

const INKS: Partial<Record<Sync['stage']['kind'], string>> = {
  match: colors.accent,
  repeats: colors.time,
  none: colors.time,
  failed: tints.alert.text,
};

interface Props {
  session: Session;
  sync: Sync;
  clock: DerivedValue<number>;
}

/** What Sync found, what can be done next, and the beats. */
export function SyncTray({ session, sync, clock }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWideBars();
  const { stage } = sync;
  const { id, offsetMs, videoA, videoB } = session;
  const button = (label: string, onPress: () => void) => (
    <PillButton small look="quiet" label={label} onPress={onPress} />
  );

  const stepCandidate = (direction: 1 | -1) => {
    if (stage.kind !== 'repeats') return;
    const { candidatesMs } = stage;
    const index = candidateIndex(candidatesMs, offsetMs);
    const next = index < 0 ? Math.min(0, direction) : index + direction;
    sync.apply(Math.round(candidatesMs[(next + candidatesMs.length) % candidatesMs.length]));
  };
  const canUndo = 'previousMs' in stage && stage.previousMs !== offsetMs;
  const wholeSearch =
    offersWholeSearch(stage, Math.max(videoA.durationMs, videoB?.durationMs ?? 0)) &&
    button(t('sync.wide'), sync.searchWhole);
  const strip = (
    <View style={layout.fill}>
      <BeatStrip sessionId={id} offsetMs={offsetMs} onsets={sync.onsets} clock={clock} />
    </View>
  );

  return (
    <Glass style={styles.tray}>
      <View style={layout.spacedRow}>
        <AppText
          role="status"
          variant="control"
          tabular
          color={INKS[stage.kind]}
          style={styles.message}
        >
          {syncMessage(stage, offsetMs)}
        </AppText>
        {stage.kind === 'repeats' && (
          <>
            <RoundButton
              icon="chevron-left"
              label={t('sync.previous')}
              onPress={() => stepCandidate(-1)}
            />
            <RoundButton
              icon="chevron-right"
              label={t('sync.next')}
              onPress={() => stepCandidate(1)}
            />
          </>
        )}
        {stage.kind === 'searching' && button(t('common.cancel'), sync.cancel)}
        {canUndo && button(t('sync.undo'), () => sync.apply(stage.previousMs))}
        {wide && wholeSearch}
        {wide && strip}
        <RoundButton icon="x" look="bare" label={t('sync.close')} onPress={sync.close} />
      </View>
      {!wide && (
        <View style={layout.spacedRow}>
          {strip}
          {wholeSearch}
        </View>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 4, padding: spacing.tight },
  message: { flex: 1, marginLeft: spacing.gap },
});
