import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../helpers/number.helper';

/** An icon at this scale still fits a 48 dp control. */
const MAX_ICON_SCALE = 1.4;

/** An icon that is a control's only label or state grows with the text. */
export function useIconScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_ICON_SCALE);
}
