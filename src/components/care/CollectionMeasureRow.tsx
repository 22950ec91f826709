import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { CollectionMeasure } from '../../domain/care/collection';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/localization';
import { formatMeasureName } from '../../i18n/text/collectionText';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';

type Props = {
  measure: CollectionMeasure;
  durationHours: number;
  isRunning: boolean;
};

function listComparisonLines(
  { totalMl, perDayMl, previousPerDayMl }: CollectionMeasure,
  durationHours: number,
  { t, format }: Localization,
): string[] {
  const lines: string[] = [];
  if (totalMl !== null && totalMl !== perDayMl) {
    lines.push(
      t('care.collection.total', {
        volume: format.volume(totalMl),
        hours: durationHours,
      }),
    );
  }
  if (previousPerDayMl !== null) {
    lines.push(
      t('care.collection.previous', {
        volume: format.volume(previousPerDayMl),
      }),
    );
  }
  return lines;
}

/** Shows only the total while the collection runs, because a rate per 24 h would be too low. */
export function CollectionMeasureRow({
  measure,
  durationHours,
  isRunning,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const isCompact = useIsCompactLayout();
  const { kind, changeMl, unmeasuredCount } = measure;
  const volumeMl = isRunning ? measure.totalMl : measure.perDayMl;
  const details = isRunning
    ? []
    : listComparisonLines(measure, durationHours, localization);
  if (unmeasuredCount > 0) {
    details.push(t('care.collection.unmeasured', { count: unmeasuredCount }));
  } else if (volumeMl === null) {
    details.unshift(t('care.collection.noVolume'));
  }

  return (
    <ListRow
      {...CATEGORY_APPEARANCE[kind]}
      title={formatMeasureName(measure, t)}
      subtitle={details.join('\n')}
      trailing={
        volumeMl !== null && (
          <View style={[styles.figures, isCompact && styles.figuresBelowTitle]}>
            <AppText variant="heading" isTabular>
              {format.volume(volumeMl)}
            </AppText>
            {!isRunning && changeMl !== null && (
              <Badge tone="neutral" label={format.signedVolume(changeMl)} />
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
  figuresBelowTitle: { alignItems: 'flex-start' },
});
