import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconName } from '../constants/appearance';
import {
  useForegroundColor,
  type ForegroundTone,
} from '../hooks/useForegroundColor';

type Props = { name: IconName; size?: number; tone?: ForegroundTone };

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  tone = 'primary',
}: Props): ReactElement {
  const color = useForegroundColor(tone);
  return (
    <MaterialDesignIcons
      aria-hidden
      accessible={false}
      name={name}
      size={size}
      color={color}
    />
  );
}
