import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing, tints } from '../../constants/theme';
import { formatLastOpened } from '../../locales/format';
import { layout } from '../../styles/layout.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Touch } from '../Touch';
import { Thumbnail } from './Thumbnail';

export type SessionAction = 'open' | 'rename' | 'delete';

interface Props {
  session: Session;
  onAction(action: SessionAction, session: Session): void;
}

export const SessionRow = memo(function SessionRow({ session, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const act = (action: SessionAction) => {
    swipeable.current?.close();
    onAction(action, session);
  };
  // A mouse's swipe ends in a click on the row, which must not open it.
  const actUnlessSwiped = (action: SessionAction) => () => swiped || act(action);
  const opened = formatLastOpened(session.lastOpenedAt);

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View style={[layout.centre, styles.behind]}>
          {swiped && (
            <RoundButton
              icon="trash-2"
              look="danger"
              size={56}
              label={t('common.delete')}
              onPress={() => act('delete')}
            />
          )}
        </View>
      )}
    >
      <View style={styles.cover}>
        <Touch
          testID="session-row"
          label={`${session.title}, ${opened}`}
          accessibilityHint={t(`home.${session.kind}`)}
          accessibilityActions={[
            { name: 'rename', label: t('home.rename') },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as SessionAction)}
          sink={0.02}
          style={styles.row}
          onPress={actUnlessSwiped('open')}
          onLongPress={actUnlessSwiped('rename')}
        >
          <View style={styles.pictures}>
            <Thumbnail video={session.videoA} />
            {session.videoB && <Thumbnail video={session.videoB} />}
          </View>
          <View style={layout.fill}>
            <AppText variant="label" numberOfLines={1}>
              {session.title}
            </AppText>
            <AppText variant="note" color={colors.muted} numberOfLines={1}>
              <AppText variant="note" color={tints[session.kind].text}>
                {t(`home.${session.kind}`)}
              </AppText>
              {` · ${opened}`}
            </AppText>
          </View>
          <Icon name="chevron-right" size={20} color={colors.muted} />
        </Touch>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  cover: { borderRadius: radii.row, backgroundColor: colors.ground },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.edge,
    padding: spacing.gap,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  pictures: {
    flexDirection: 'row',
    gap: 2,
    width: 92,
    height: 58,
    borderRadius: radii.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  behind: { width: 76 },
});
