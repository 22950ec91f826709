import type { ToneName } from '../constants/theme';
import { useTheme } from './useTheme';

export type ForegroundTone = 'default' | 'muted' | 'onPrimary' | ToneName;

export function useForegroundColor(tone: ForegroundTone): string {
  const { colors, tones } = useTheme();
  switch (tone) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.mutedText;
    case 'primary':
    case 'onPrimary':
      return colors[tone];
    default:
      return tones[tone].foreground;
  }
}
