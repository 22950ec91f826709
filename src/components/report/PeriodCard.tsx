import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import {
  PRESET_DAY_COUNTS,
  type ReferenceDates,
  type ReportFormValues,
} from '../../domain/report/reportForm';
import {
  findRangeError,
  type ReportOptions,
} from '../../domain/report/reportOptions';
import type { DateRange } from '../../domain/time/localDate';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDateRange, formatRangeLength } from '../../i18n/text/reportText';
import type { Option } from '../../types/option.type';
import { AppText } from '../AppText';
import { FieldCard } from '../FieldCard';
import { ChipField } from '../form/ChipField';
import { DateField } from '../form/DateField';
import { FieldError } from '../form/FieldError';

type Props = ReferenceDates & {
  control: Control<ReportFormValues, unknown, ReportOptions>;
  range: DateRange;
  /** Undefined until it has been read. */
  recordedDayCount: number | undefined;
};

export function PeriodCard({
  control,
  range,
  today,
  lastAppointmentDate,
  recordedDayCount,
}: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const period = useWatch({ control, name: 'period' });
  const isCustom = period === 'custom';
  const errorCode = findRangeError(range, today);

  const options: Option<ReportFormValues['period']>[] = [
    ...(lastAppointmentDate
      ? [
          {
            value: 'lastAppointment' as const,
            label: t('report.period.lastAppointment'),
          },
        ]
      : []),
    ...PRESET_DAY_COUNTS.map(count => ({
      value: count,
      label: t('report.dayCount', { count }),
    })),
    { value: 'custom', label: t('report.period.custom') },
  ];
  // The last appointment can be a year ago.
  const formatDate =
    period === 'lastAppointment'
      ? format.shortDateWithYear
      : format.dayAndMonth;
  const caption = joinDetails([
    isCustom
      ? formatRangeLength(range, localization)
      : formatDateRange(range, localization, formatDate),
    recordedDayCount === 0 && t('report.period.noEntries'),
    !!recordedDayCount &&
      t('report.period.recordedDays', { count: recordedDayCount }),
  ]);

  return (
    <FieldCard icon="calendar-range" title={t('report.period.title')}>
      <ChipField
        control={control}
        name="period"
        label={t('report.period.title')}
        isLabelHidden
        options={options}
      />
      {isCustom && (
        <>
          <DateField
            control={control}
            name="from"
            label={t('report.period.from')}
            maximumDate={today}
          />
          <DateField
            control={control}
            name="to"
            label={t('report.period.to')}
            maximumDate={today}
          />
        </>
      )}
      {errorCode ? (
        <FieldError error={t(`report.errors.${errorCode}`)} />
      ) : (
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
      )}
    </FieldCard>
  );
}
