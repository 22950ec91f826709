import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { EmptyState } from '../EmptyState';

export function MissingPhoto(): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon="image-off-outline"
      tone="neutral"
      title={t('photos.missing')}
    />
  );
}
