import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { PeriodAdherence } from '../../domain/summary/periodSummary';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../Button';
import { StatTile, StatTileRow } from '../StatTile';

type Props = { adherence: PeriodAdherence; onGuidePress(): void };

export function AdherenceTiles({
  adherence: { adherencePercent, unrecordedCount },
  onGuidePress,
}: Props): ReactElement | null {
  const { t, format } = useLocalization();
  if (adherencePercent === null && unrecordedCount === 0) {
    return null;
  }
  return (
    <>
      <StatTileRow>
        {adherencePercent !== null && (
          <StatTile
            label={t('charts.tiles.adherence')}
            value={format.percent(adherencePercent)}
          />
        )}
        <StatTile
          label={t('charts.tiles.unrecorded')}
          value={format.number(unrecordedCount)}
        />
      </StatTileRow>
      <Button
        variant="text"
        label={t('charts.adherenceGuide')}
        onPress={onGuidePress}
        style={styles.guideButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  guideButton: { marginVertical: -spacing.sm },
});
