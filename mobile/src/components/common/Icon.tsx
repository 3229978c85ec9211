import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { Palette } from '@spokeway/core/design/colors';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  /** A `color` here overrides the palette color. */
  style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', style }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
