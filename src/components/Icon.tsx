import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { colors } from '../constants/theme';

/** A Feather name, or a Material one after `m:`. */
export type IconName = FeatherIconName | `m:${MaterialDesignIconsIconName}`;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 22, color = colors.text }: Props): ReactNode {
  const style = { width: size, height: size, lineHeight: size };
  const props = { size, color, style, 'aria-hidden': true };
  return name.startsWith('m:') ? (
    <MaterialDesignIcons name={name.slice(2) as MaterialDesignIconsIconName} {...props} />
  ) : (
    <Feather name={name as FeatherIconName} {...props} />
  );
}
