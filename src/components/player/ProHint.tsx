import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tints, TOUCH } from '../../constants/theme';
import { useProGate, type ProFeature } from '../../hooks/useProGate';
import { Touch } from '../Touch';
import { Badge } from './Badge';

/** A quiet badge at a free limit, which leads to the Paywall. */
export function ProHint({ feature, text }: { feature: ProFeature; text: string }): ReactNode {
  const withPro = useProGate();
  return (
    <Touch label={text} style={styles.target} onPress={() => withPro(feature)}>
      <Badge icon="m:lock" color={tints.pro.text} text={text} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH, maxWidth: '100%', justifyContent: 'center', marginVertical: -8 },
});
