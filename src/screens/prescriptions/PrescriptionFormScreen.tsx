import { useEffect, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { EffectiveDateFields } from '../../components/prescriptions/EffectiveDateFields';
import { ProductFields } from '../../components/prescriptions/ProductFields';
import { ScheduleFields } from '../../components/prescriptions/ScheduleFields';
import { QueryScreen } from '../../components/QueryScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  NUTRITION_TYPES,
  type NutritionType,
} from '../../domain/entities/category';
import type { Prescription } from '../../domain/entities/prescription';
import { findPredecessor } from '../../domain/prescriptions/prescriptionChange';
import { getPrescriptionPhase } from '../../domain/prescriptions/prescriptionOverview';
import { listNutritionTypesInUse } from '../../domain/profile/profileForm';
import { usePrescriptionForm } from '../../hooks/prescriptions/usePrescriptionForm';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';
import { setToast } from '../../store/toast.slice';
import type { RootScreenProps } from '../../types/navigation.type';

type Props = { title: string; stored: Prescription | null };

function PrescriptionForm({ title, stored }: Props): ReactElement {
  const { t, format } = useLocalization();
  const { prescriptions } = useServices();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const profile = useProfile();
  const trackedCategories = [
    ...profile.enabledCategories,
    ...listNutritionTypesInUse(profile),
  ];
  const types = NUTRITION_TYPES.filter(type =>
    trackedCategories.includes(type),
  );
  const { form, pendingRevision, cancelRevision } = usePrescriptionForm(
    stored,
    types[0] ?? 'PN',
  );

  /** A user who deletes a new change expects the earlier prescription to resume. It does not. */
  async function loadDeleteMessage(
    prescription: Prescription,
  ): Promise<string> {
    const predecessor = findPredecessor(
      prescription,
      await prescriptions.listPrescriptions(),
    );
    return predecessor?.endDate && prescription.startDate >= today
      ? t('prescriptions.delete.changeMessage', {
          product: predecessor.product,
          date: format.longDate(predecessor.endDate),
        })
      : t('prescriptions.delete.message');
  }

  const removeAction = useAction(
    async (operation: 'end' | 'delete', prescription: Prescription) => {
      const isConfirmed = await requestConfirmation({
        title: t(`prescriptions.${operation}.title`),
        message:
          operation === 'end'
            ? t('prescriptions.end.message')
            : await loadDeleteMessage(prescription),
        confirmLabel: t(`prescriptions.${operation}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      if (operation === 'end') {
        await prescriptions.endPrescription(prescription);
      } else {
        await prescriptions.deletePrescription(prescription.id);
      }
      form.leaveForm();
      return {
        message: t(`prescriptions.${operation}.done`),
        undo: () => prescriptions.savePrescription(prescription),
      };
    },
  );

  function changeType(type: NutritionType): void {
    form.changeValue('type', type);
    form.changeValue('isAsNeeded', false);
  }

  if (pendingRevision) {
    return (
      <FormScreen
        title={t('prescriptions.change.title')}
        contentKey="effectiveDate"
        form={form}
        saveLabel={t('prescriptions.change.apply')}
        secondaryAction={
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancelRevision}
          />
        }
      >
        <EffectiveDateFields form={form} revision={pendingRevision} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onDelete={stored ? () => removeAction.run('delete', stored) : undefined}
    >
      {!stored && types.length > 1 && (
        <SegmentedControl
          accessibilityLabel={t('prescriptions.form.type')}
          options={types.map(type => ({
            value: type,
            label: t(`common.categoriesShort.${type}`),
          }))}
          value={form.watch('type')}
          onChange={changeType}
        />
      )}
      <ProductFields form={form} isNew={!stored} />
      <ScheduleFields form={form} />
      {stored && getPrescriptionPhase(stored, today) === 'active' && (
        <Button
          variant="danger"
          label={t('prescriptions.end.action')}
          onPress={() => removeAction.run('end', stored)}
        />
      )}
    </FormScreen>
  );
}

export function PrescriptionFormScreen({
  route,
}: RootScreenProps<'PrescriptionForm'>): ReactElement {
  const { t } = useLocalization();
  const dispatch = useDispatch();
  const { prescriptionId } = route.params;
  const title = t(
    prescriptionId
      ? 'prescriptions.form.editTitle'
      : 'prescriptions.form.newTitle',
  );
  const prescriptionQuery = useServiceQuery(
    ['prescriptionFormSource', route.key],
    async ({ prescriptions }) =>
      prescriptionId ? prescriptions.findPrescription(prescriptionId) : null,
    { isSnapshot: true },
  );

  // Removes a pending Undo, after which Save would store the reverted prescription again.
  useEffect(() => {
    dispatch(setToast(null));
  }, [dispatch]);

  return (
    <QueryScreen title={title} query={prescriptionQuery}>
      {stored => <PrescriptionForm title={title} stored={stored} />}
    </QueryScreen>
  );
}
