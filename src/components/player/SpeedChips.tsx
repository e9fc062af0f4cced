import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SPEEDS } from '../../constants/limits';
import { updateSession } from '../../stores/sessions';
import type { Session } from '../../types/session';
import { Segmented } from '../Segmented';

const OPTIONS = SPEEDS.map(value => ({ value, label: `${value}×` }));

export function SpeedChips({
  session,
  style,
}: {
  session: Session;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('player.speed')}
      options={OPTIONS}
      selected={session.speed}
      style={style}
      onSelect={speed => updateSession(session.id, { speed })}
    />
  );
}
