import type { ReactElement } from 'react';
import type { Prescription } from '../../domain/entities/prescription';
import { useLocalization } from '../../hooks/useLocalization';
import { CardButton } from '../today/CardButton';

type Props = {
  prescription: Prescription;
  onStart(prescription: Prescription): void;
};

export function StartButton({ prescription, onStart }: Props): ReactElement {
  const { t } = useLocalization();
  const label = t('nutrition.card.start');
  return (
    <CardButton
      tone="primary"
      isFilled
      label={label}
      accessibilityLabel={t('nutrition.productAction', {
        action: label,
        product: prescription.product,
      })}
      onPress={() => onStart(prescription)}
    />
  );
}
