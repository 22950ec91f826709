import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { darkTheme } from '../../constants/theme';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { ThemeContext } from '../../context/ThemeContext';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import type { ChartDayText } from '../../i18n/text/chartDayText';
import { AppText } from '../AppText';
import { type ChartLayout, PLOT_HEIGHT } from './chartLayout';

type Props = {
  day: ChartDayText;
  /** From the left edge of the plot. */
  anchorX: number;
  layout: ChartLayout;
  onPress(): void;
};

/** Sits above the plot. The spacers share the free width, which keeps it over `anchorX` and inside the card. */
export function DayTooltip({
  day,
  anchorX,
  layout,
  onPress,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { date, summary, flag, notes } = day;
  const title = joinDetails([
    format.shortDate(date),
    summary,
    flag && t(`common.${flag}`),
  ]);

  return (
    <View style={[styles.row, { left: -layout.plotLeft }]}>
      <View style={{ flexGrow: layout.plotLeft + anchorX }} />
      <Pressable role="button" onPress={onPress} style={styles.tooltip}>
        <ThemeContext value={darkTheme}>
          <AppText
            variant="captionStrong"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {notes.length > 0 && (
            <AppText
              variant="small"
              tone="muted"
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {joinDetails(notes)}
            </AppText>
          )}
        </ThemeContext>
      </Pressable>
      <View style={{ flexGrow: layout.plotWidth - anchorX }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: PLOT_HEIGHT + spacing.xs,
    flexDirection: 'row',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: darkTheme.colors.handle,
    backgroundColor: darkTheme.colors.summaryCard,
  },
});
