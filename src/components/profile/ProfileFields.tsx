import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import {
  HOME_NUTRITION_TYPES,
  type ProfileFormInput,
  type ProfileFormOutput,
} from '../../domain/profile/profileForm';
import { toggleSelection } from '../../helpers/selection.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { FieldCard } from '../FieldCard';
import { DateField } from '../form/DateField';
import { FieldError } from '../form/FieldError';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { OptionCard } from '../OptionCard';

type Props = { control: Control<ProfileFormInput, unknown, ProfileFormOutput> };

export function AliasCard({
  control,
  onSubmit,
}: Props & { onSubmit?(): void }): ReactElement {
  const { t } = useLocalization();
  return (
    <FieldCard icon="account-outline" title={t('settings.profile.patient')}>
      <TextField
        control={control}
        name="alias"
        label={t('settings.profile.alias')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType={onSubmit ? 'next' : 'done'}
        onSubmitEditing={onSubmit}
      />
    </FieldCard>
  );
}

export function NutritionTypeCards({ control }: Props): ReactElement {
  const { t } = useLocalization();
  const { field, fieldState } = useController({
    control,
    name: 'nutritionTypes',
  });
  return (
    <>
      {HOME_NUTRITION_TYPES.map(type => (
        <OptionCard
          key={type}
          {...CATEGORY_APPEARANCE[type]}
          title={t(`common.categories.${type}`)}
          subtitle={t(`settings.categoryHints.${type}`)}
          isSelected={field.value.includes(type)}
          onPress={() =>
            field.onChange(
              toggleSelection(HOME_NUTRITION_TYPES, field.value, type),
            )
          }
        />
      ))}
      <FieldError error={fieldState.error?.message} />
    </>
  );
}

export function BodyCard({
  control,
  weightHint,
}: Props & { weightHint?: string }): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  return (
    <FieldCard icon="human-male-height" title={t('settings.profile.body')}>
      <DateField
        control={control}
        name="birthDate"
        label={t('settings.profile.birthDate')}
        maximumDate={today}
        isClearable
      />
      <FieldRow>
        <NumberField
          control={control}
          name="weightKg"
          label={t('settings.profile.weight')}
          hint={weightHint}
          unit="kg"
          keypad="decimal"
        />
        <NumberField
          control={control}
          name="heightCm"
          label={t('settings.profile.height')}
          unit="cm"
          keypad="decimal"
        />
      </FieldRow>
    </FieldCard>
  );
}

export function MedicalCard({ control }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <FieldCard icon="stethoscope" title={t('settings.profile.medical')}>
      <TextField
        control={control}
        name="diagnosis"
        label={t('settings.profile.diagnosis')}
        multiline
      />
      <TextField
        control={control}
        name="doctorName"
        label={t('settings.profile.doctorName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="doctorNotes"
        label={t('settings.profile.doctorNotes')}
        multiline
      />
    </FieldCard>
  );
}
