import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { colors, type Tint } from '../../constants/theme';
import { formatClock } from '../../locales/format';
import { bigCard } from '../../styles/BigCard.styles';
import type { PickedVideo } from '../../types/media';
import type { Pane } from '../../types/session';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

interface Props {
  /** The accessible name. */
  label: string;
  title: string;
  /** Its letter is shown; without one the slot shows a film icon. */
  pane?: Pane;
  tint: Tint;
  video: PickedVideo | null;
  busy: boolean;
  onPress(): void;
}

/** A big card that opens the picker, and shows the video that it holds. */
export function VideoSlot({ label, title, pane, tint, video, busy, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const facts = video && [
    formatClock(video.ref.durationMs),
    !video.ref.hasAudio && t('setup.noSound'),
    video.name,
  ];
  const held = facts ? facts.filter(Boolean).join(' · ') : t('setup.choose');
  const still = { uri: video?.thumbnail };
  const detail = busy ? t('setup.opening') : held;

  return (
    <Touch
      label={label}
      accessibilityHint={`${title}. ${detail}`}
      sink={0.02}
      disabled={busy}
      style={[bigCard.card, { backgroundColor: tint.card }]}
      onPress={onPress}
    >
      {video && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={still} alt="" blurRadius={18} style={styles.wash} />
          <Image source={still} alt="" resizeMode="contain" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[`${tint.card}00`, `${tint.card}F5`]}
            locations={[0.4, 0.85]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={bigCard.top}>
        <View style={[bigCard.disc, { backgroundColor: colors.scrim }]}>
          {pane ? (
            <AppText variant="heading" color={tint.text} allowFontScaling={false}>
              {pane}
            </AppText>
          ) : (
            <Icon name="film" color={tint.bright} />
          )}
        </View>
        <View style={[bigCard.disc, { backgroundColor: tint.bright }]}>
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon name={video ? 'check' : 'plus'} size={24} color={colors.onAccent} />
          )}
        </View>
      </View>
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText color={tint.text} numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({ wash: { ...StyleSheet.absoluteFill, opacity: 0.45 } });
