import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useProGate } from '../../hooks/useProGate';
import type { Sync } from '../../hooks/useSync';
import { useAllowance } from '../../stores/entitlement';
import { updateSession, type SessionPatch } from '../../stores/sessions';
import { layout } from '../../styles/layout.styles';
import { bars } from '../../styles/PlayerBars.styles';
import type { Session } from '../../types/session';
import { BackButton } from '../BackButton';
import { Glass } from '../Glass';
import { InfoButton } from '../InfoButton';
import { useWideBars } from '../player/PlayerFrame';
import { ToolButton } from '../player/ToolButton';
import { RoundButton } from '../RoundButton';
import { Segmented } from '../Segmented';
import type { CompareView } from './useCompareView';

const MODES = ['zoom', 'track', 'focus'] as const;
const INFO = [
  ['m:waveform', 'sync'],
  ['crop', 'zoom'],
  ['target', 'track'],
  ['layers', 'pro'],
  ['eye-off', 'hide'],
] as const;

interface Props {
  session: Session;
  view: CompareView;
  sync: Sync;
  /** Why Sync is disabled, if it is. */
  noAudio: string | null;
  onMenu(): void;
}

export function TopBar({ session, view, sync, noAudio, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWideBars();
  const allowance = useAllowance();
  const withPro = useProGate();
  const update = (patch: SessionPatch) => updateSession(session.id, patch);
  const points = INFO.map(([icon, key]) => ({
    icon,
    text: (key === 'sync' && noAudio) || t(`compare.info.${key}`),
  }));

  const tools = (
    <Glass style={[bars.strip, wide && styles.wideTools]}>
      <ToolButton
        icon="m:waveform"
        label={t('sync.action')}
        color={colors.accent}
        disabled={!!noAudio}
        busy={sync.stage.kind === 'listening'}
        style={styles.tool}
        onPress={sync.run}
      />
      {session.viewMode === 'zoom' && (
        <ToolButton
          icon="m:flip-horizontal"
          label={t('compare.mirror')}
          on={session.mirrorA}
          style={styles.tool}
          onPress={() => update({ mirrorA: !session.mirrorA })}
        />
      )}
      <ToolButton
        icon="layers"
        label={t('compare.ghost')}
        on={view.ghost}
        locked={!allowance.ghost}
        style={styles.tool}
        onPress={() => withPro('ghost', () => update({ layout: view.ghost ? 'split' : 'ghost' }))}
      />
      {session.viewMode !== 'focus' && (
        <ToolButton
          icon="m:focus-auto"
          label={t('compare.autoZoom')}
          on={view.autoZoom}
          locked={!allowance.autoZoom}
          style={styles.tool}
          onPress={() => withPro('autoZoom', () => update({ autoZoom: !view.autoZoom }))}
        />
      )}
    </Glass>
  );

  return (
    <>
      <View style={layout.spacedRow}>
        <BackButton />
        <Glass style={[bars.inset, wide ? styles.wideModes : layout.fill]}>
          <Segmented
            label={t('compare.mode')}
            options={MODES.map(value => ({ value, label: t(`compare.modes.${value}`) }))}
            selected={session.viewMode}
            onSelect={viewMode => update({ viewMode })}
          />
        </Glass>
        {wide && tools}
        <InfoButton title={t('compare.info.title')} points={points} />
        <RoundButton icon="more-horizontal" label={t('compare.more')} onPress={onMenu} />
      </View>
      {!wide && tools}
    </>
  );
}

const styles = StyleSheet.create({
  wideModes: { flex: 2 },
  wideTools: { flex: 3.2 },
  tool: { flexBasis: 0, marginHorizontal: 1, paddingHorizontal: 2 },
});
