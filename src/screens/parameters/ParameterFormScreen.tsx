import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldCard } from '../../components/FieldCard';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { getParameterAppearance } from '../../components/parameters/getParameterAppearance';
import { UnitField } from '../../components/parameters/UnitField';
import { QueryScreen } from '../../components/QueryScreen';
import { PRESET_ICONS } from '../../constants/appearance';
import {
  PARAMETER_PRESET_KEYS,
  type ParameterPresetKey,
} from '../../domain/entities/parameter';
import { BOUND_FIELDS } from '../../domain/parameters/parameterForm';
import { getParameterKey } from '../../domain/parameters/valueForm';
import {
  type ParameterFormOptions,
  useParameterForm,
} from '../../hooks/parameters/useParameterForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = ParameterFormOptions & { title: string };

function ParameterForm({ title, ...options }: Props): ReactElement {
  const { t } = useLocalization();
  const { form, presetKey, storedParameter, applyName, applyUnit } =
    useParameterForm(options);
  const { control } = form;
  const isNew = options.editedParameter === null;
  const editedPresetKey = options.editedParameter?.presetKey;
  const appearance = getParameterAppearance(presetKey);

  function selectPreset(key: ParameterPresetKey): void {
    const name = t(`parameters.presets.${key}`);
    form.changeValue('name', name);
    applyName(name);
  }

  return (
    <FormScreen title={title} form={form}>
      <FieldCard
        {...appearance}
        title={t(
          editedPresetKey
            ? `parameters.presets.${editedPresetKey}`
            : 'parameters.form.nameTitle',
        )}
      >
        {isNew && (
          <ChipGroup
            accessibilityLabel={t('parameters.form.presets')}
            options={PARAMETER_PRESET_KEYS.map(key => ({
              value: key,
              label: t(`parameters.presets.${key}`),
              icon: PRESET_ICONS[key],
            }))}
            value={presetKey}
            onChange={selectPreset}
          />
        )}
        {!editedPresetKey && (
          <TextField
            control={control}
            name="name"
            label={t('parameters.form.name')}
            hint={presetKey ? undefined : t('parameters.form.nameHint')}
            onValueChange={applyName}
          />
        )}
        <UnitField
          control={control}
          presetKey={presetKey}
          onUnitSelect={applyUnit}
        />
      </FieldCard>
      {isNew && storedParameter && (
        <Banner
          variant="info"
          title={t('parameters.form.existingTitle')}
          message={t(
            storedParameter.archived
              ? 'parameters.form.archivedMessage'
              : 'parameters.form.existingMessage',
          )}
        />
      )}
      <FieldCard
        icon="arrow-expand-vertical"
        tone={appearance.tone}
        title={t('parameters.form.rangeTitle')}
      >
        <FieldRow>
          {BOUND_FIELDS.map(field => (
            <NumberField
              key={field}
              control={control}
              name={field}
              label={t(`parameters.form.${field}`)}
              unit={form.watch('unit')}
              keypad={presetKey ? 'decimal' : 'signed'}
            />
          ))}
        </FieldRow>
        <AppText variant="caption" tone="muted">
          {t('parameters.form.rangeHint')}
        </AppText>
      </FieldCard>
    </FormScreen>
  );
}

export function ParameterFormScreen({
  navigation,
  route,
}: RootScreenProps<'ParameterForm'>): ReactElement {
  const { t } = useLocalization();
  const { parameterId, returnsToValueForm } = route.params;
  const title = t(
    parameterId ? 'parameters.form.editTitle' : 'parameters.form.newTitle',
  );
  const query = useServiceQuery(
    ['parameterForm', route.key],
    services => services.parameters.listParameters(),
    { isSnapshot: true },
  );

  const leaveScreen: Props['onLeave'] = parameter => {
    if (returnsToValueForm) {
      const params = { savedParameterKey: getParameterKey(parameter) };
      navigation.popTo('ParameterValueForm', params, { merge: true });
    } else {
      navigation.goBack();
    }
  };

  return (
    <QueryScreen title={title} query={query}>
      {parameters => (
        <ParameterForm
          title={title}
          parameters={parameters}
          editedParameter={
            parameters.find(({ id }) => id === parameterId) ?? null
          }
          onLeave={leaveScreen}
        />
      )}
    </QueryScreen>
  );
}
