import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { Prescription } from '../../domain/entities/prescription';
import { getPrescriptionPhase } from '../../domain/prescriptions/prescriptionOverview';
import { haveSameYear, type LocalDate } from '../../domain/time/localDate';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import {
  formatPrescriptionDoses,
  formatPrescriptionHours,
} from '../../i18n/text/prescriptionText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { RowContent } from '../RowContent';
import { Touchable } from '../Touchable';
import { WeekdayStrip } from './WeekdayStrip';

type Props = { prescription: Prescription; onPress(): void };

export function PrescriptionCard({
  prescription,
  onPress,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const today = useToday();
  const { type, product, volumeMl, weekdays, startDate, endDate } =
    prescription;
  const { icon, tone } = CATEGORY_APPEARANCE[type];
  const phase = getPrescriptionPhase(prescription, today);
  const isEnded = phase === 'ended';
  const phaseLabel = t(`prescriptions.phases.${phase}`);
  const phaseTones = {
    active: tone,
    upcoming: 'blue',
    ended: 'neutral',
  } as const;

  function formatDate(date: LocalDate): string {
    const isCurrentYear = haveSameYear(date, today);
    return isCurrentYear
      ? format.dayAndMonth(date)
      : format.shortDateWithYear(date);
  }

  const regimen = joinDetails([
    format.volume(volumeMl),
    weekdays.length === 0 && t('prescriptions.asNeeded'),
    !isEnded && formatPrescriptionDoses(prescription, localization),
    !isEnded && formatPrescriptionHours(prescription, localization),
  ]);
  const dates = joinDetails([
    phase === 'upcoming' &&
      t('prescriptions.fromDate', { date: formatDate(startDate) }),
    endDate && t('prescriptions.untilDate', { date: formatDate(endDate) }),
  ]);
  const hasWeekdayStrip = !isEnded && weekdays.length > 0;

  return (
    <Touchable accessibilityLabel={undefined} onPress={onPress}>
      <Card style={styles.card}>
        <RowContent
          icon={isEnded ? 'history' : icon}
          tone={isEnded ? 'neutral' : tone}
          title={product}
          subtitle={dates ? `${regimen}\n${dates}` : regimen}
        >
          <Badge label={phaseLabel} tone={phaseTones[phase]} />
        </RowContent>
        {hasWeekdayStrip && <WeekdayStrip weekdays={weekdays} tone={tone} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
