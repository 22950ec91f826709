import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import {
  type Appearance,
  CATEGORY_APPEARANCE,
} from '../../constants/appearance';
import { lightTheme, type Theme } from '../../constants/theme';
import { fontFamilies } from '../../constants/typography';
import type { ChartSelection } from '../../domain/charts/chartSelection';
import { getParameterAppearance } from '../parameters/getParameterAppearance';
import type { ChartLayout } from './chartLayout';

/** A balance is never coloured as good or bad, so both signs share one tone. */
const BALANCE_APPEARANCE: Appearance = { icon: 'scale-balance', tone: 'blue' };

export function getChartAppearance(selection: ChartSelection): Appearance {
  if (selection.kind === 'parameter') {
    return getParameterAppearance(selection.parameter.presetKey);
  }
  return selection.group === 'balance'
    ? BALANCE_APPEARANCE
    : CATEGORY_APPEARANCE[selection.group];
}

export function createChartTheme(
  { colors }: Theme,
  { axisFontSize }: ChartLayout,
): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.track,
    mutedText: colors.mutedText,
    typography: {
      fontFamily: fontFamilies.regular,
      axisLabelSize: axisFontSize,
    },
  };
}

/** In each theme, the red that differs most from the amber and orange bars. */
export function getFlagColor({ scheme, tones }: Theme): string {
  return scheme === 'light'
    ? tones.danger.foreground
    : lightTheme.tones.danger.accent;
}
