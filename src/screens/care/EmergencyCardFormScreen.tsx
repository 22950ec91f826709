import type { ReactElement } from 'react';
import { FieldCard } from '../../components/FieldCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { emergencyCardFormSchema } from '../../domain/care/emergencyCard';
import { useAppForm } from '../../hooks/useAppForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

const HINTED_PATIENT_FIELDS = [
  'allergies',
  'bowelAnatomy',
  'lineAndTube',
] as const;

export function EmergencyCardFormScreen(): ReactElement {
  const { t } = useLocalization();
  const services = useServices();
  const profile = useProfile();
  const form = useAppForm({
    schema: emergencyCardFormSchema,
    defaultValues: {
      teamPhone: profile.teamPhone ?? '',
      teamInstructions: profile.teamInstructions ?? '',
      allergies: profile.allergies ?? '',
      diagnosis: profile.diagnosis ?? '',
      bowelAnatomy: profile.bowelAnatomy ?? '',
      lineAndTube: profile.lineAndTube ?? '',
    },
    async onSave(values) {
      await services.profile.updateProfile(values);
      return { message: t('care.emergency.saved') };
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('care.emergency.edit')} form={form}>
      <FieldCard icon="phone-outline" title={t('care.emergency.team')}>
        <TextField
          control={control}
          name="teamPhone"
          label={t('care.emergency.teamPhone')}
          keyboardType="phone-pad"
        />
        <TextField
          control={control}
          name="teamInstructions"
          label={t('care.emergency.teamInstructions')}
          hint={t('care.emergency.instructionsHint')}
          multiline
        />
      </FieldCard>
      <FieldCard icon="stethoscope" title={t('care.emergency.patient')}>
        <TextField
          control={control}
          name="diagnosis"
          label={t('care.emergency.diagnosis')}
          multiline
        />
        {HINTED_PATIENT_FIELDS.map(name => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`care.emergency.${name}`)}
            hint={t(`care.emergency.${name}Hint`)}
            multiline
          />
        ))}
      </FieldCard>
    </FormScreen>
  );
}
