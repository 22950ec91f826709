import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { Prescription } from '../../domain/entities/prescription';
import type { PrescriptionRevision } from '../../domain/prescriptions/prescriptionChange';
import { addDaysToDate } from '../../domain/time/localDate';
import type { PrescriptionAppForm } from '../../hooks/prescriptions/usePrescriptionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import type { Localization } from '../../i18n/localization';
import { formatPrescriptionDays } from '../../i18n/text/prescriptionText';
import { ChipGroup } from '../ChipGroup';
import { FieldCard } from '../FieldCard';
import { DateField } from '../form/DateField';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';

const REGIMEN_FIELDS = ['volume', 'energy', 'doses', 'days'] as const;

type Props = { form: PrescriptionAppForm; revision: PrescriptionRevision };

function describeRegimen(
  prescription: Prescription,
  localization: Localization,
): Record<(typeof REGIMEN_FIELDS)[number], string> {
  const { t, format } = localization;
  const { volumeMl, kcal, dosesPerDay } = prescription;
  return {
    volume: format.volume(volumeMl),
    energy: kcal === null ? t('common.form.notSet') : format.kcal(kcal),
    doses: format.number(dosesPerDay ?? 1),
    days: formatPrescriptionDays(prescription, localization),
  };
}

export function EffectiveDateFields({ form, revision }: Props): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const effectiveDate = useWatch({
    control: form.control,
    name: 'effectiveDate',
  });
  const { type, product, kcal, startDate, endDate } = revision.after;
  const before = describeRegimen(revision.before, localization);
  const after = describeRegimen(revision.after, localization);
  const isEnergyLeftUnchanged =
    kcal !== null &&
    before.energy === after.energy &&
    before.volume !== after.volume;
  const laterDateOptions = [
    { value: today, label: t('common.today') },
    { value: addDaysToDate(today, 1), label: t('common.tomorrow') },
  ].filter(
    ({ value }) => value > startDate && (endDate === null || value <= endDate),
  );

  return (
    <>
      <ListCard>
        <ListRow {...CATEGORY_APPEARANCE[type]} title={product} />
        {REGIMEN_FIELDS.filter(field => before[field] !== after[field]).map(
          field => (
            <ListRow
              key={field}
              title={t(`prescriptions.form.${field}`)}
              subtitle={t('prescriptions.change.previousValue', {
                value: before[field],
              })}
              value={after[field]}
              valueTone="primary"
            />
          ),
        )}
        {isEnergyLeftUnchanged && (
          <ListRow
            title={t('prescriptions.form.energy')}
            subtitle={t('prescriptions.change.unchangedEnergy')}
            value={after.energy}
            valueTone="amber"
          />
        )}
      </ListCard>
      <FieldCard
        icon="calendar-arrow-right"
        tone={CATEGORY_APPEARANCE[type].tone}
        title={t('prescriptions.change.question')}
      >
        <ChipGroup
          accessibilityLabel={t('prescriptions.change.question')}
          options={[
            ...laterDateOptions,
            { value: startDate, label: t('prescriptions.change.fromStart') },
          ]}
          value={effectiveDate}
          onChange={date => form.changeValue('effectiveDate', date)}
        />
        <DateField
          control={form.control}
          name="effectiveDate"
          label={t('prescriptions.change.effectiveDate')}
          minimumDate={startDate}
          maximumDate={endDate ?? undefined}
          hint={t(
            effectiveDate === startDate
              ? 'prescriptions.change.correctionHint'
              : 'prescriptions.change.datedHint',
          )}
        />
      </FieldCard>
    </>
  );
}
