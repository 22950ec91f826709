import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { useLocalization } from '../../hooks/useLocalization';

type Props = { isVisible: boolean; onClose(): void };

export function AddEntrySheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <Sheet isVisible={isVisible} title={t('common.addEntry')} onClose={onClose}>
      {null}
    </Sheet>
  );
}
