import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tint } from '../../constants/theme';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { GUIDE_FIGURES } from './figures';

export interface GuideTopic {
  id: 'compare' | 'learn' | 'followAlong' | 'saving';
  icon: IconName;
  tint: Tint;
}

/** A topic's steps, then its starred Pro Tips. */
export function GuideSection({ id, icon, tint }: GuideTopic): ReactNode {
  const { t } = useTranslation();
  const options = { ...GUIDE_FIGURES, returnObjects: true } as const;
  return (
    <View style={[styles.card, { backgroundColor: tint.card }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={28} color={tint.text} />
        <AppText role="heading" variant="heading" style={layout.fill}>
          {t(`guide.${id}.title`)}
        </AppText>
      </View>
      {t(`guide.${id}.steps`, options).map(({ name, text }, index) => (
        <View key={name} style={styles.step}>
          <View style={[layout.centre, styles.number]}>
            <AppText variant="control" tabular color={tint.text}>
              {index + 1}
            </AppText>
          </View>
          <View style={layout.fill}>
            <AppText variant="label">{name}</AppText>
            <AppText color={colors.soft}>{text}</AppText>
          </View>
        </View>
      ))}
      <View style={styles.tips}>
        <AppText variant="control" color={colors.time}>
          {t('guide.proTips')}
        </AppText>
        {t(`guide.${id}.tips`, options).map(tip => (
          <View key={tip} style={styles.tip}>
            <Icon name="m:star" size={19} color={colors.time} />
            <AppText style={layout.fill}>{tip}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const INNER_MARGIN = spacing.inset - spacing.tight;

const styles = StyleSheet.create({
  card: { gap: 16, padding: spacing.tight, paddingTop: spacing.inset, borderRadius: radii.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.edge,
    marginHorizontal: INNER_MARGIN,
  },
  step: { flexDirection: 'row', gap: spacing.edge, marginHorizontal: INNER_MARGIN },
  number: { width: 28, height: 28, borderRadius: radii.round, backgroundColor: colors.wash },
  tips: {
    gap: spacing.gap,
    padding: INNER_MARGIN,
    borderRadius: radii.card - spacing.tight,
    backgroundColor: colors.scrim,
  },
  tip: { flexDirection: 'row', gap: spacing.gap },
});
