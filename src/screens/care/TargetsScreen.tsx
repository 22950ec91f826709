import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { FieldCard } from '../../components/FieldCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { SummaryCard } from '../../components/SummaryCard';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { targetsFormSchema } from '../../domain/care/targetsForm';
import { useAppForm } from '../../hooks/useAppForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

const TARGET_FIELDS = [
  { name: 'minUrineMl', category: 'urine' },
  { name: 'maxStoolMl', category: 'stool' },
  { name: 'maxOtherDrinksMl', category: 'drink' },
] as const;

export function TargetsScreen(): ReactElement {
  const { t, format } = useLocalization();
  const services = useServices();
  const profile = useProfile();
  const form = useAppForm({
    schema: targetsFormSchema,
    defaultValues: {
      minUrineMl: format.editableNumber(profile.minUrineMl),
      maxStoolMl: format.editableNumber(profile.maxStoolMl),
      maxOtherDrinksMl: format.editableNumber(profile.maxOtherDrinksMl),
    },
    async onSave(targets) {
      await services.profile.updateProfile(targets);
      return { message: t('care.targets.saved') };
    },
  });

  return (
    <FormScreen title={t('settings.targets')} form={form}>
      <SummaryCard>
        <AppText role="heading" variant="heading">
          {t('care.targets.title')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('care.targets.message')}
        </AppText>
      </SummaryCard>
      {TARGET_FIELDS.map(({ name, category }) => (
        <FieldCard
          key={name}
          {...CATEGORY_APPEARANCE[category]}
          title={t(`care.targets.${name}`)}
        >
          <NumberField
            control={form.control}
            name={name}
            label={t(`care.targets.${name}`)}
            isLabelHidden
            unit="mL"
            placeholder={t('common.optional')}
            hint={t(`care.targets.hints.${name}`)}
          />
        </FieldCard>
      ))}
      <AppText variant="caption" tone="muted">
        {t('care.targets.note')}
      </AppText>
    </FormScreen>
  );
}
