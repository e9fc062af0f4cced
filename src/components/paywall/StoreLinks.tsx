import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { colors, TOUCH } from '../../constants/theme';
import { billing } from '../../services/billing';
import { notify } from '../../services/notify';
import { layout } from '../../styles/layout.styles';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { Touch, type TouchProps } from '../Touch';

function TextButton(props: TouchProps): ReactNode {
  return (
    <Touch {...props} style={[layout.centre, styles.button]}>
      <AppText variant="control" color={colors.soft}>
        {props.label}
      </AppText>
    </Touch>
  );
}

/** What the stores require beside a subscription's button. */
export function StoreLinks({ busy, onRestore }: { busy: boolean; onRestore(): void }): ReactNode {
  const { t } = useTranslation();
  const [privacyOpen, setPrivacyOpen] = useState(false);
  const closePrivacy = () => setPrivacyOpen(false);
  const openTerms = () =>
    Linking.openURL(billing.termsUrl).catch(() =>
      notify('error', t('pro.noBrowser', { url: billing.termsUrl })),
    );
  return (
    <View style={styles.links}>
      <TextButton label={t('pro.restore')} disabled={busy} onPress={onRestore} />
      <TextButton label={t('pro.terms')} onPress={openTerms} />
      <TextButton label={t('pro.privacy')} onPress={() => setPrivacyOpen(true)} />
      {privacyOpen && (
        <Dialog
          title={t('pro.privacy')}
          actions={[{ label: t('common.gotIt'), look: 'accent', onPress: closePrivacy }]}
          onClose={closePrivacy}
        >
          <AppText color={colors.soft}>{t('settings.privacy')}</AppText>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexGrow: 1, flexBasis: 280 },
  button: { flex: 1, minHeight: TOUCH },
});
