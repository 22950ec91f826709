import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallTeamButton } from '../../components/care/CallTeamButton';
import { FieldCard } from '../../components/FieldCard';
import { ChipField } from '../../components/form/ChipField';
import { DateTimeRow } from '../../components/form/DateTimeRow';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { ListCard } from '../../components/ListCard';
import { getParameterAppearance } from '../../components/parameters/getParameterAppearance';
import { ValueFeedback } from '../../components/parameters/ValueFeedback';
import { QueryScreen } from '../../components/QueryScreen';
import { requiresFeverAlert } from '../../domain/parameters/temperature';
import { getParameterKey } from '../../domain/parameters/valueForm';
import {
  useValueForm,
  type ValueFormOptions,
} from '../../hooks/parameters/useValueForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { formatParameterName } from '../../i18n/text/parameterText';
import type { RootScreenProps } from '../../types/navigation.type';
import { EmergencyCardButton } from './EmergencyCardButton';

type Props = ValueFormOptions & { savedParameterKey: string | undefined };

function ValueForm({ savedParameterKey, ...options }: Props): ReactElement {
  const localization = useLocalization();
  const { t, format } = localization;
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const service = useServices().parameters;
  const { fixedParameter, editedValue, date = today } = options;
  const { form, selectableParameters, selectedParameter, typedValue } =
    useValueForm(options);
  const { control, setValue, clearErrors } = form;

  useEffect(() => {
    if (savedParameterKey) {
      setValue('parameterKey', savedParameterKey);
      clearErrors();
    }
  }, [savedParameterKey, setValue, clearErrors]);

  const deleteValue = useUndoableDelete(editedValue, {
    deleteRecord: service.deleteValue,
    restoreRecord: service.saveValue,
    message: t('common.deleted'),
    onDeleted: form.leaveForm,
  });

  const appearance = getParameterAppearance(
    selectedParameter?.presetKey ?? null,
  );
  const hasUnsavedFever =
    form.hasSaveFailed &&
    selectedParameter &&
    typedValue !== null &&
    requiresFeverAlert(typedValue, selectedParameter, profile);

  return (
    <FormScreen
      title={
        fixedParameter
          ? formatParameterName(fixedParameter, localization)
          : t('parameters.valueForm.title')
      }
      form={form}
      onDelete={deleteValue}
    >
      {hasUnsavedFever && (
        <Banner
          variant="danger"
          title={t('parameters.fever.heading')}
          message={t('parameters.fever.message')}
        >
          <CallTeamButton />
          <EmergencyCardButton />
        </Banner>
      )}
      {!fixedParameter && (
        <FieldCard
          icon="format-list-checks"
          tone={appearance.tone}
          title={t('parameters.valueForm.parameter')}
        >
          <ChipField
            control={control}
            name="parameterKey"
            label={t('parameters.valueForm.parameter')}
            isLabelHidden
            options={selectableParameters.map(parameter => ({
              value: getParameterKey(parameter),
              label: formatParameterName(parameter, localization),
            }))}
            onValueChange={() => form.setFocus('value')}
          />
          <Button
            variant="text"
            icon="plus"
            label={t('parameters.valueForm.otherParameter')}
            onPress={() =>
              navigation.navigate('ParameterForm', { returnsToValueForm: true })
            }
          />
        </FieldCard>
      )}
      <FieldCard {...appearance} title={t('parameters.valueForm.value')}>
        <NumberField
          control={control}
          name="value"
          label={t('parameters.valueForm.value')}
          isLabelHidden
          isProminent
          unit={selectedParameter?.unit}
          keypad={selectedParameter?.presetKey === null ? 'signed' : 'decimal'}
          autoFocus={!!fixedParameter && !editedValue}
        />
        {selectedParameter && (
          <ValueFeedback
            parameter={selectedParameter}
            value={typedValue}
            onConvert={value =>
              form.changeValue('value', format.editableNumber(value))
            }
          />
        )}
      </FieldCard>
      <ListCard>
        <DateTimeRow
          control={control}
          dateName="date"
          timeName="time"
          storedAt={editedValue?.at ?? null}
          isInitiallyExpanded={date !== today}
        />
      </ListCard>
    </FormScreen>
  );
}

export function ParameterValueFormScreen({
  route,
}: RootScreenProps<'ParameterValueForm'>): ReactElement {
  const { t } = useLocalization();
  const { parameterId, valueId, date, savedParameterKey } = route.params;
  const title = t('parameters.valueForm.title');
  // With its own key, the form never opens with a list that a covered screen left stale.
  const parametersQuery = useServiceQuery(['parameters', route.key], services =>
    services.parameters.listParameters(),
  );
  const valueQuery = useServiceQuery(
    ['parameterValueForm', route.key],
    async services => (valueId ? services.parameters.findValue(valueId) : null),
    { isSnapshot: true },
  );

  return (
    <QueryScreen title={title} query={valueQuery}>
      {editedValue => (
        <QueryScreen title={title} query={parametersQuery}>
          {parameters => (
            <ValueForm
              storedParameters={parameters}
              fixedParameter={parameters.find(
                ({ id }) => id === (editedValue?.parameterId ?? parameterId),
              )}
              editedValue={editedValue}
              date={date}
              savedParameterKey={savedParameterKey}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
