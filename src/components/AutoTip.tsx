import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { tints } from '../constants/theme';
import { updateSettings, useSettings } from '../stores/settings';
import { Notice } from './Notice';

interface Props {
  /** Stored in `seenTips`; one for each screen. */
  id: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** A tip that shows the first time that its screen opens with auto-tips on. */
export function AutoTip({ id, message, style }: Props): ReactNode {
  const [shown, setShown] = useState(() => {
    const { autoTips, seenTips } = useSettings.getState();
    return autoTips && !seenTips.includes(id);
  });
  useEffect(() => {
    const { seenTips } = useSettings.getState();
    if (shown && !seenTips.includes(id)) updateSettings({ seenTips: [...seenTips, id] });
  }, [id, shown]);

  if (!shown) return null;
  return (
    <Notice
      icon="m:lightbulb-on-outline"
      tint={tints.time}
      message={message}
      style={style}
      onClose={() => setShown(false)}
    />
  );
}
