import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { layout } from '../../styles/layout.styles';
import { RoundButton } from '../RoundButton';
import { Scrubber } from './Scrubber';

/** Play or Pause, and the scrubber. */
export function TransportRow(props: ComponentProps<typeof Scrubber>): ReactNode {
  const { t } = useTranslation();
  const { playing, transport } = props.playback;
  return (
    <View style={[layout.spacedRow, styles.row]}>
      <RoundButton
        look="accent"
        icon={playing ? 'm:pause' : 'm:play'}
        label={playing ? t('player.pause') : t('player.play')}
        onPress={transport.toggle}
      />
      <Scrubber {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, paddingRight: spacing.gap } });
