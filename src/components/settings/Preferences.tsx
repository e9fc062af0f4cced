import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTDOWNS_SEC } from '../../constants/limits';
import { updateSettings, useSettings } from '../../stores/settings';
import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';

const LANGUAGES = ['system', 'en', 'zh-Hans'] as const;

export function Preferences(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <>
      <ChoiceRow
        icon="globe"
        label={t('settings.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
        selected={settings.language}
        onSelect={language => updateSettings({ language })}
      />
      <ChoiceRow
        icon="m:timer-outline"
        label={t('settings.countdown')}
        detail={t('settings.countdownDetail')}
        options={COUNTDOWNS_SEC.map(value => ({
          value,
          label: t('common.seconds', { seconds: value }),
        }))}
        selected={settings.countdownSec}
        onSelect={countdownSec => updateSettings({ countdownSec })}
      />
      <SwitchRow
        icon="m:lightbulb-on-outline"
        label={t('settings.autoTips')}
        detail={t('settings.autoTipsDetail')}
        on={settings.autoTips}
        onChange={autoTips => updateSettings({ autoTips })}
      />
    </>
  );
}
