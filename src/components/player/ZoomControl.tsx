import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { ViewLimits } from '../../analysis/framing/manualView';
import { zoomOf } from '../../analysis/framing/view';
import { DANCER_SHARE } from '../../constants/limits';
import { colors, paneTints, TOUCH } from '../../constants/theme';
import { layout } from '../../styles/layout.styles';
import type { Rect } from '../../types/geometry';
import type { Pane } from '../../types/session';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touch } from '../Touch';
import { adjustable } from './arrowKeys';
import { badge } from './Badge';
import { LiveText } from './LiveText';
import type { Steering } from './usePaneView';

const ZOOM_STEP = 1.25;

interface Props {
  pane: Pane;
  /** Whether the pane's letter is shown. */
  named: boolean;
  view: DerivedValue<Rect>;
  still: Rect;
  limits: ViewLimits;
  steering?: Steering;
  /** Each is absent where it would do nothing. */
  zoomBy?(factor: number): void;
  onSmartCrop?(): void;
  onWholeFrame?(): void;
}

function Reset(props: { icon: IconName; label: string; onPress(): void }): ReactNode {
  return (
    <Touch label={props.label} style={[layout.centre, styles.target]} onPress={props.onPress}>
      <View style={[layout.centre, badge.pill, styles.disc]}>
        <Icon name={props.icon} size={15} />
      </View>
    </Touch>
  );
}

/** The zoom readout, or the dancer's size under Auto-Zoom, and the ways back from a pinch. */
export function ZoomControl(props: Props): ReactNode {
  const { pane, named, view, still, limits, steering, zoomBy, onSmartCrop, onWholeFrame } = props;
  const { t } = useTranslation();
  const { video, pane: size, maxZoom } = limits;
  const share = steering?.share ?? null;
  const liveShare = share === null ? undefined : steering?.liveShare;
  const text = useDerivedValue(() =>
    liveShare
      ? `${Math.round(100 * liveShare.get())}%`
      : `${zoomOf(view.get(), video, size).toFixed(1)}×`,
  );
  const zoom = zoomOf(still, video, size);
  const percent = Math.round(100 * (share ?? zoom));
  const range =
    share === null
      ? { min: 100, max: 100 * maxZoom, now: percent, text: `${zoom.toFixed(1)}×` }
      : {
          min: 100 * DANCER_SHARE.min,
          max: 100 * DANCER_SHARE.max,
          now: percent,
          text: `${percent}%`,
        };

  return (
    <View style={[layout.row, layout.passThrough]}>
      <Touch
        label={t(share === null ? 'player.zoom' : 'player.dancerSize', { pane })}
        {...adjustable(direction => zoomBy?.(ZOOM_STEP ** direction), range)}
        style={[layout.centre, styles.target]}
        onPress={() => zoomBy?.(ZOOM_STEP)}
      >
        <View style={[layout.row, badge.pill, styles.readout]}>
          {named && (
            <AppText variant="control" color={paneTints[pane].text} allowFontScaling={false}>
              {pane}
            </AppText>
          )}
          <LiveText testID={`zoom-readout-${pane}`} text={text} width={38} color={colors.text} />
        </View>
      </Touch>
      {onSmartCrop && (
        <Reset icon="crop" label={t('player.smartCrop', { pane })} onPress={onSmartCrop} />
      )}
      {onWholeFrame && (
        <Reset icon="maximize" label={t('player.wholeFrame', { pane })} onPress={onWholeFrame} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, height: TOUCH },
  disc: { width: 28 },
  readout: { gap: 2, paddingHorizontal: 7, pointerEvents: 'none' },
});
