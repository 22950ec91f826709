import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { computeNappyVolume } from '../../domain/diary/intakeOutputForm';
import { NAPPY_CONTENTS } from '../../domain/entities/intakeOutput';
import { parseWholeNumber } from '../../domain/form/numberParsing';
import type { IntakeOutputControl } from '../../hooks/diary/useIntakeOutputForm';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { FieldCard } from '../FieldCard';
import { ChipField } from '../form/ChipField';
import { FieldRow } from '../form/FieldRow';
import { NumberField } from '../form/NumberField';

type Props = { control: IntakeOutputControl };

export function NappyCards({ control }: Props): ReactElement {
  const { t, format } = useLocalization();
  const [weightText, dryWeightText] = useWatch({
    control,
    name: ['nappyWeightG', 'nappyDryWeightG'],
  });
  const volumeMl = computeNappyVolume({
    nappyWeightG: parseWholeNumber(weightText),
    nappyDryWeightG: parseWholeNumber(dryWeightText),
  });

  return (
    <>
      <FieldCard
        icon={CATEGORY_APPEARANCE.nappy.icon}
        title={t('diary.nappy.content')}
      >
        <ChipField
          control={control}
          name="nappyContent"
          label={t('diary.nappy.content')}
          isLabelHidden
          options={NAPPY_CONTENTS.map(value => ({
            value,
            label: t(`diary.nappy.contents.${value}`),
          }))}
        />
      </FieldCard>
      <FieldCard icon="scale" title={t('diary.nappy.weightTitle')}>
        <FieldRow>
          <NumberField
            control={control}
            name="nappyWeightG"
            label={t('diary.nappy.weight')}
            unit="g"
          />
          <NumberField
            control={control}
            name="nappyDryWeightG"
            label={t('diary.nappy.dryWeight')}
            unit="g"
          />
        </FieldRow>
        {volumeMl !== null && volumeMl >= 0 && (
          <AppText role="status" variant="heading" tone="primary">
            {t('diary.nappy.result', { volume: format.volume(volumeMl) })}
          </AppText>
        )}
        <AppText variant="caption" tone="muted">
          {t('diary.nappy.hint')}
        </AppText>
      </FieldCard>
    </>
  );
}
