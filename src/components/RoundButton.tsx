import type { ReactNode } from 'react';
import { colors, radii, rim, TOUCH } from '../constants/theme';
import { layout } from '../styles/layout.styles';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  icon: IconName;
  size?: number;
  look?: keyof typeof LOOKS;
}

const LOOKS = {
  glass: { face: { backgroundColor: colors.wash, ...rim }, ink: colors.text },
  bare: { face: {}, ink: colors.text },
  accent: { face: { backgroundColor: colors.accent }, ink: colors.onAccent },
  danger: { face: { backgroundColor: colors.danger }, ink: colors.text },
};

export function RoundButton({
  icon,
  size = TOUCH,
  look = 'glass',
  style,
  ...props
}: Props): ReactNode {
  const { face, ink } = LOOKS[look];
  return (
    <Touch
      {...props}
      style={[layout.centre, face, { width: size, height: size, borderRadius: radii.round }, style]}
    >
      <Icon name={icon} size={Math.round(size * (look === 'accent' ? 0.62 : 0.48))} color={ink} />
    </Touch>
  );
}
