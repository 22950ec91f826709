import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { NutritionType } from '../../domain/entities/category';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { NutritionAppForm } from '../../hooks/nutrition/useNutritionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { FieldCard } from '../FieldCard';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { ProgressRow } from '../ProgressRow';
import { AdherenceBadge } from './AdherenceBadge';
import { PortionChips } from './PortionChips';

type Props = {
  form: NutritionAppForm;
  type: NutritionType;
  doseMl: number | null;
  /** The volume of the day's other entries for the same prescription, without a late start. */
  otherEntriesMl: number;
};

export function GivenVolumeCard({
  form,
  type,
  doseMl,
  otherEntriesMl,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { control } = form;
  const { icon, tone } = CATEGORY_APPEARANCE[type];
  const prescribedMl = parseWholeNumber(
    useWatch({ control, name: 'prescribedMl' }),
  );
  const givenMl = parseWholeNumber(useWatch({ control, name: 'givenMl' }));
  const dayTotalMl = otherEntriesMl + (givenMl ?? 0);

  return (
    <FieldCard icon={icon} tone={tone} title={t('nutrition.form.volume')}>
      <FieldRow>
        <NumberField
          control={control}
          name="prescribedMl"
          label={t('nutrition.form.prescribed')}
          unit="mL"
        />
        <NumberField
          control={control}
          name="givenMl"
          label={t('nutrition.form.given')}
          unit="mL"
        />
      </FieldRow>
      {!!prescribedMl && givenMl !== null && (
        <ProgressRow
          fraction={dayTotalMl / prescribedMl}
          tone={tone}
          accessibilityLabel={t('nutrition.adherence')}
        >
          <AdherenceBadge
            givenMl={dayTotalMl}
            prescribedMl={prescribedMl}
            tone={tone}
          />
        </ProgressRow>
      )}
      {otherEntriesMl > 0 && givenMl !== null && (
        <AppText variant="caption" tone="muted">
          {t('nutrition.form.dayTotal', { volume: format.volume(dayTotalMl) })}
        </AppText>
      )}
      <PortionChips
        prescribedMl={prescribedMl}
        doseMl={doseMl}
        // A second entry of 0 mL would not make a recorded bag skipped.
        canSkip={doseMl !== null || otherEntriesMl === 0}
        givenMl={givenMl}
        onSelect={volumeMl =>
          form.changeValue('givenMl', format.editableNumber(volumeMl))
        }
      />
    </FieldCard>
  );
}
