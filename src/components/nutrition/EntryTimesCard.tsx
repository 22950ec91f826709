import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { EntryDraft } from '../../domain/nutrition/entryDrafts';
import { resolveEntryTimes } from '../../domain/nutrition/entryTimes';
import { isNewlySkipped } from '../../domain/nutrition/nutritionForm';
import {
  addDaysToDate,
  getWeekday,
  type LocalDate,
} from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/wallClock';
import { joinDetails } from '../../helpers/text.helper';
import type { NutritionAppForm } from '../../hooks/nutrition/useNutritionForm';
import { useIsUnrecorded } from '../../hooks/nutrition/useIsUnrecorded';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { FieldCard } from '../FieldCard';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { OtherZoneNote } from '../form/OtherZoneNote';
import { TimeField } from '../form/TimeField';

type TimeFieldsProps = {
  form: NutritionAppForm;
  draft: EntryDraft;
  isFinishing: boolean;
};

type Props = TimeFieldsProps & {
  isNewEntry: boolean;
  isBolus: boolean;
  onDateChange(date: LocalDate): void;
};

function TimeFields({
  form: { control },
  draft,
  isFinishing,
}: TimeFieldsProps): ReactElement {
  const { t, format } = useLocalization();
  const [date, startTime, endTime] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime'],
  });
  const { startAt, endAt } = resolveEntryTimes(
    { date, startTime, endTime },
    draft,
  );
  const isOvernight = endAt !== null && getDatePart(endAt) > date;

  function formatTimes(): string | null {
    if (!startAt || !endAt) {
      return isFinishing && !endAt ? t('nutrition.form.unknownEnd') : null;
    }
    const weekday = format.weekday(getWeekday(date), 'long');
    return joinDetails([
      format.duration(differenceInMinutes(endAt, startAt)),
      isOvernight && t('nutrition.form.countsOn', { weekday }),
    ]);
  }
  const description = formatTimes();

  return (
    <>
      <FieldRow>
        <TimeField
          control={control}
          name="startTime"
          label={t('nutrition.form.start')}
          isClearable
        />
        <TimeField
          control={control}
          name="endTime"
          label={t('nutrition.form.end')}
          suffix={isOvernight ? t('nutrition.nextDay') : undefined}
          isClearable
        />
      </FieldRow>
      {!!description && (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      )}
      <OtherZoneNote timestamp={startAt} />
    </>
  );
}

export function EntryTimesCard({
  isNewEntry,
  isBolus,
  onDateChange,
  ...timeFieldsProps
}: Props): ReactElement {
  const { t } = useLocalization();
  const { form, draft } = timeFieldsProps;
  const today = useToday();
  const yesterday = addDaysToDate(today, -1);
  const [date, givenText] = useWatch({
    control: form.control,
    name: ['date', 'givenMl'],
  });
  const isSkipped = isNewlySkipped(draft, parseWholeNumber(givenText));
  const isYesterdayUnrecorded = useIsUnrecorded(draft.type, yesterday);
  const hasDayChips = isNewEntry && isYesterdayUnrecorded;
  const hasStartDayHint = hasDayChips && !isBolus && date === today;

  function selectDate(selectedDate: LocalDate): void {
    form.changeValue('date', selectedDate);
    onDateChange(selectedDate);
  }

  return (
    <FieldCard
      icon="clock-outline"
      tone={CATEGORY_APPEARANCE[draft.type].tone}
      title={t('nutrition.form.when')}
    >
      {hasDayChips && (
        <ChipGroup
          accessibilityLabel={t('nutrition.form.day')}
          options={[
            {
              value: yesterday,
              label: t(isBolus ? 'common.yesterday' : 'nutrition.lastNight'),
            },
            { value: today, label: t('common.today') },
          ]}
          value={date}
          onChange={selectDate}
        />
      )}
      <DateField
        control={form.control}
        name="date"
        label={t('common.date')}
        isLabelHidden
        hint={hasStartDayHint ? t('nutrition.form.startDayHint') : undefined}
        maximumDate={today}
        onValueChange={onDateChange}
      />
      {!isSkipped && <TimeFields {...timeFieldsProps} />}
    </FieldCard>
  );
}
