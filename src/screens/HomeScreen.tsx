import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { AutoTip } from '../components/AutoTip';
import { CardPair } from '../components/CardPair';
import { ModeCard } from '../components/home/ModeCard';
import { SessionDialog, type SessionEdit } from '../components/home/SessionDialog';
import { SessionRow, type SessionAction } from '../components/home/SessionRow';
import { RoundButton } from '../components/RoundButton';
import { pageColumn, Screen } from '../components/Screen';
import { colors, spacing } from '../constants/theme';
import { useRecentSessions } from '../hooks/useRecentSessions';
import { PLAYER_ROUTES, type ScreenProps } from '../navigation/routes';
import { styles } from '../styles/Home.styles';
import { layout } from '../styles/layout.styles';
import type { Session } from '../types/session';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const sessions = useRecentSessions();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.edge;
  const [edit, setEdit] = useState<SessionEdit | null>(null);
  const onAction = useCallback(
    (action: SessionAction, session: Session) => {
      if (action !== 'open') setEdit({ action, session });
      else navigation.navigate(PLAYER_ROUTES[session.kind], { sessionId: session.id });
    },
    [navigation],
  );

  return (
    <Screen
      list
      title={t('home.title')}
      leading={null}
      trailing={
        <RoundButton
          icon="settings"
          size={48}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <FlatList
        data={sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => <SessionRow session={item} onAction={onAction} />}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[pageColumn, layout.stack, { paddingBottom }]}
        ListHeaderComponent={
          <View style={layout.stack}>
            <CardPair>
              <ModeCard kind="compare" onPress={() => navigation.navigate('CompareSetup')} />
              <ModeCard kind="learn" onPress={() => navigation.navigate('LearnSetup')} />
            </CardPair>
            <AppText role="heading" variant="heading" style={styles.section}>
              {t('home.recent')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <AppText centred color={colors.muted} style={styles.empty}>
            {t('home.empty')}
          </AppText>
        }
        ListFooterComponent={
          sessions.length > 0 ? <AutoTip id="home" message={t('home.tip')} /> : undefined
        }
      />
      {edit && <SessionDialog {...edit} onClose={() => setEdit(null)} />}
    </Screen>
  );
}
