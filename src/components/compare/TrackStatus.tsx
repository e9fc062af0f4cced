import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, paneTints, tints } from '../../constants/theme';
import type { Pane, ViewMode } from '../../types/session';
import { Badge } from '../player/Badge';
import { ProHint } from '../player/ProHint';
import type { PaneTrackView } from './usePaneTrack';

const LOOKS = {
  draw: ['edit', colors.accent],
  addInTrack: ['target', colors.accent],
  finding: ['search', colors.accent],
  proposed: ['target', colors.accent],
  unsure: ['edit', colors.time],
  catchingUp: ['loader', colors.time],
  lost: ['alert-circle', tints.alert.text],
  failed: ['alert-circle', tints.alert.text],
} as const;

interface Props {
  pane: Pane;
  track: PaneTrackView;
  mode: ViewMode;
  autoZoom: boolean;
}

function messageFor({ track, mode, autoZoom }: Props): keyof typeof LOOKS | null {
  const { standing, proposal, frames } = track;
  if (autoZoom && proposal === 'shown') return 'proposed';
  if (autoZoom && frames.length === 0) return proposal === 'unsure' ? 'unsure' : 'finding';
  if (standing === 'following') return null;
  if (mode === 'focus' && (standing === 'untracked' || standing === 'lost')) return 'addInTrack';
  if (standing !== 'untracked') return standing;
  return mode === 'track' ? 'draw' : null;
}

/** What the tracker is doing in a pane, and what the user can do about it. */
export function TrackStatus(props: Props): ReactNode {
  const { t } = useTranslation();
  const { pane, track } = props;
  const message = messageFor(props);
  const percent = 100 * track.progress;
  return (
    <>
      {track.otherPaneHasIt && <ProHint feature="targets" text={t('tracking.oneAtATime')} />}
      {message && (
        <Badge icon={LOOKS[message][0]} color={LOOKS[message][1]} text={t(`tracking.${message}`)} />
      )}
      {percent < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('tracking.progress', { pane })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.floor(percent)}
          style={styles.bar}
        >
          <View
            style={{ flex: 1, width: `${percent}%`, backgroundColor: paneTints[pane].bright }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: 96,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
