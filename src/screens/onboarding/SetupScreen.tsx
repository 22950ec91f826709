import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FormScreen } from '../../components/form/FormScreen';
import { PresetCards } from '../../components/onboarding/PresetCards';
import { SetupHeader } from '../../components/onboarding/SetupHeader';
import { SetupQuestion } from '../../components/onboarding/SetupQuestion';
import { CategorySwitches } from '../../components/profile/CategorySwitches';
import {
  AliasCard,
  BodyCard,
  MedicalCard,
  NutritionTypeCards,
} from '../../components/profile/ProfileFields';
import type { Category } from '../../domain/entities/category';
import type { ParameterPresetKey } from '../../domain/entities/parameter';
import { profileSchema } from '../../domain/entities/profile';
import {
  listNutritionTypesInUse,
  profileFormSchema,
  type ProfileFormInput,
} from '../../domain/profile/profileForm';
import { toTimestamp } from '../../domain/time/timestamp';
import { useAppForm } from '../../hooks/useAppForm';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';

const STEPS = [
  'name',
  'nutrition',
  'details',
  'categories',
  'parameters',
] as const;

const STEP_FIELDS: Record<(typeof STEPS)[number], (keyof ProfileFormInput)[]> =
  {
    name: ['alias'],
    nutrition: ['nutritionTypes'],
    details: [
      'birthDate',
      'weightKg',
      'heightCm',
      'diagnosis',
      'doctorName',
      'doctorNotes',
    ],
    categories: [],
    parameters: [],
  };

const DEFAULT_CATEGORIES: Category[] = ['drink', 'urine', 'stool', 'qol'];
const OFFERED_CATEGORIES: Category[] = [
  ...DEFAULT_CATEGORIES,
  'IV',
  'vomit',
  'nappy',
];

const EMPTY_VALUES: ProfileFormInput = {
  alias: '',
  nutritionTypes: [],
  birthDate: '',
  weightKg: '',
  heightCm: '',
  diagnosis: '',
  doctorName: '',
  doctorNotes: '',
};

export function SetupScreen(): ReactElement {
  const { t } = useLocalization();
  const { generateId, getCurrentTime } = useDependencies();
  const services = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [categories, setCategories] = useState(DEFAULT_CATEGORIES);
  const [presetKeys, setPresetKeys] = useState<ParameterPresetKey[]>([]);
  const step = STEPS[stepIndex] ?? 'name';
  const isLastStep = stepIndex === STEPS.length - 1;

  const form = useAppForm({
    schema: profileFormSchema,
    defaultValues: EMPTY_VALUES,
    // The navigator replaces this screen once a profile exists.
    staysOpen: true,
    confirmsDiscard: stepIndex === 0,
    async onSave(values) {
      const profile = profileSchema.parse({
        ...values,
        id: generateId(),
        enabledCategories: [...listNutritionTypesInUse(values), ...categories],
        createdAt: toTimestamp(getCurrentTime()),
      });
      await services.profile.completeSetup(profile, presetKeys);
      return { message: t('onboarding.ready') };
    },
  });
  const { control } = form;

  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function openNextStep(): void {
    form.clearErrors();
    setStepIndex(stepIndex + 1);
  }

  /** The schema covers every step, so only this step's errors block the next one. */
  function submitStep(): void {
    Keyboard.dismiss();
    void form.handleSubmit(openNextStep, errors => {
      if (!STEP_FIELDS[step].some(name => errors[name])) {
        openNextStep();
      }
    })();
  }

  return (
    <FormScreen
      header={
        <SetupHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} />
      }
      contentKey={step}
      form={isLastStep ? form : { ...form, submitForm: submitStep }}
      saveLabel={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
    >
      <SetupQuestion
        title={t(`onboarding.steps.${step}.title`)}
        message={t(`onboarding.steps.${step}.message`)}
      />
      {step === 'name' && <AliasCard control={control} onSubmit={submitStep} />}
      {step === 'nutrition' && <NutritionTypeCards control={control} />}
      {step === 'details' && (
        <>
          <BodyCard control={control} />
          <MedicalCard control={control} />
        </>
      )}
      {step === 'categories' && (
        <CategorySwitches
          categories={OFFERED_CATEGORIES}
          enabledCategories={categories}
          onChange={setCategories}
        />
      )}
      {step === 'parameters' && (
        <PresetCards selectedKeys={presetKeys} onChange={setPresetKeys} />
      )}
    </FormScreen>
  );
}
