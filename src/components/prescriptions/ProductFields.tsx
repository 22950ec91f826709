import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { PrescriptionAppForm } from '../../hooks/prescriptions/usePrescriptionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { FieldCard } from '../FieldCard';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';

type Props = { form: PrescriptionAppForm; isNew: boolean };

export function ProductFields({
  form: { control },
  isNew,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const [type, volumeText, doseCountText] = useWatch({
    control,
    name: ['type', 'volumeMl', 'dosesPerDay'],
  });
  const { icon, tone } = CATEGORY_APPEARANCE[type];
  const productLabel = t(`nutrition.productNames.${type}`);

  function formatDoseHint(): string {
    const volumeMl = parseWholeNumber(volumeText);
    const doseCount = parseWholeNumber(doseCountText);
    if (!volumeMl || !doseCount) {
      return t('prescriptions.form.dosesHint');
    }
    return t(
      volumeMl % doseCount === 0
        ? 'prescriptions.form.doseVolume'
        : 'prescriptions.form.approximateDoseVolume',
      { volume: format.volume(volumeMl / doseCount) },
    );
  }

  return (
    <>
      <FieldCard icon="clipboard-text-outline" tone={tone} title={productLabel}>
        <TextField
          control={control}
          name="product"
          label={productLabel}
          isLabelHidden
          hint={
            isNew ? t(`prescriptions.form.productHints.${type}`) : undefined
          }
        />
      </FieldCard>
      <FieldCard
        icon={icon}
        tone={tone}
        title={t('prescriptions.form.amounts')}
      >
        <FieldRow>
          <NumberField
            control={control}
            name="volumeMl"
            label={t('prescriptions.form.volume')}
            unit="mL"
          />
          <NumberField
            control={control}
            name="kcal"
            label={t('prescriptions.form.energy')}
            unit="kcal"
            placeholder={t('common.optional')}
          />
        </FieldRow>
        <NumberField
          control={control}
          name="dosesPerDay"
          label={t('prescriptions.form.doses')}
          placeholder={t('common.optional')}
          hint={formatDoseHint()}
        />
      </FieldCard>
    </>
  );
}
