import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { spacing } from '../../constants/layout';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { joinDetails } from '../../helpers/text.helper';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDateRange, formatRangeLength } from '../../i18n/text/reportText';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { SummaryCard } from '../SummaryCard';

type Props = { icon: IconName; range: DateRange; detail?: string };

export function ExportSummaryCard({
  icon,
  range,
  detail = '',
}: Props): ReactElement {
  const localization = useLocalization();
  const isCompact = useIsCompactLayout();
  const formatUnbreakableDate = (date: LocalDate): string =>
    localization.format.shortDateWithYear(date).replace(/ /g, '\u00a0');

  return (
    <SummaryCard>
      <View style={styles.content}>
        {!isCompact && <IconBadge icon={icon} size={56} />}
        <AppText variant="heading" align="center">
          {formatDateRange(range, localization, formatUnbreakableDate)}
        </AppText>
        <AppText variant="caption" tone="muted" align="center">
          {joinDetails([formatRangeLength(range, localization), detail])}
        </AppText>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
