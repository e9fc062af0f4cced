import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

interface Props {
  title: string;
  points: readonly { icon: IconName; text: string }[];
}

/** Opens a few short explanations of the screen, with a way on to the guide. */
export function InfoButton({ title, points }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const showGuide = () => {
    close();
    navigation.navigate('Guide');
  };
  return (
    <>
      <RoundButton icon="info" label={t('common.info')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={title}
          onClose={close}
          actions={[
            { label: t('common.guide'), onPress: showGuide },
            { label: t('common.gotIt'), look: 'accent', onPress: close },
          ]}
        >
          {points.map(({ icon, text }) => (
            <View key={text} style={styles.point}>
              <Icon name={icon} size={20} color={colors.accent} />
              <AppText color={colors.soft} style={layout.fill}>
                {text}
              </AppText>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: spacing.edge } });
