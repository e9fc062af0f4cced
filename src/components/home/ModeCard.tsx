import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DancerIcon } from '../../assets/icons/DancerIcon';
import { colors, tints } from '../../constants/theme';
import { bigCard } from '../../styles/BigCard.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

export function ModeCard({ kind, onPress }: { kind: Session['kind']; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const tint = tints[kind];
  return (
    <Touch
      label={t(`home.${kind}`)}
      accessibilityHint={t(`home.hints.${kind}`)}
      sink={0.02}
      style={[bigCard.card, { backgroundColor: tint.card }]}
      onPress={onPress}
    >
      <View style={bigCard.top}>
        <DancerIcon color={tint.bright} height={76} pair={kind === 'compare'} />
        <View style={[bigCard.disc, { backgroundColor: tint.bright }]}>
          <Icon name="m:play" size={28} color={colors.onAccent} />
        </View>
      </View>
      <View>
        <AppText variant="heading">{t(`home.${kind}`)}</AppText>
        <AppText color={tint.text}>{t(`home.hints.${kind}`)}</AppText>
      </View>
    </Touch>
  );
}
