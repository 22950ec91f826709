import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import {
  AliasCard,
  BodyCard,
  MedicalCard,
  NutritionTypeCards,
} from '../../components/profile/ProfileFields';
import { QueryScreen } from '../../components/QueryScreen';
import { SectionTitle } from '../../components/SectionTitle';
import {
  applyNutritionUse,
  listNutritionTypesInUse,
  profileFormSchema,
} from '../../domain/profile/profileForm';
import { useAppForm } from '../../hooks/useAppForm';
import { useLatestWeight } from '../../hooks/useLatestWeight';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

type Props = { weightKg: number | null };

function ProfileForm({ weightKg }: Props): ReactElement {
  const { t, format } = useLocalization();
  const services = useServices();
  const profile = useProfile();
  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: {
      alias: profile.alias,
      nutritionTypes: listNutritionTypesInUse(profile),
      birthDate: profile.birthDate ?? '',
      weightKg: format.editableNumber(weightKg),
      heightCm: format.editableNumber(profile.heightCm),
      diagnosis: profile.diagnosis ?? '',
      doctorName: profile.doctorName ?? '',
      doctorNotes: profile.doctorNotes ?? '',
    },
    async onSave(values) {
      const enabledCategories = applyNutritionUse(profile, values);
      await services.profile.updateProfile({ ...values, enabledCategories });
      return { message: t('settings.profile.saved') };
    },
  });
  const { control, formState } = form;
  const weightHint = t(
    form.watch('weightKg') === ''
      ? 'settings.profile.emptyWeightHint'
      : 'settings.profile.weightHint',
  );

  return (
    <FormScreen title={t('settings.profile.title')} form={form}>
      <AliasCard control={control} />
      <BodyCard
        control={control}
        weightHint={formState.dirtyFields.weightKg ? weightHint : undefined}
      />
      <MedicalCard control={control} />
      <SectionTitle title={t('settings.profile.nutrition')} />
      <NutritionTypeCards control={control} />
    </FormScreen>
  );
}

export function ProfileFormScreen(): ReactElement {
  const { t } = useLocalization();
  const weightQuery = useLatestWeight();
  return (
    <QueryScreen title={t('settings.profile.title')} query={weightQuery}>
      {weightKg => <ProfileForm weightKg={weightKg} />}
    </QueryScreen>
  );
}
