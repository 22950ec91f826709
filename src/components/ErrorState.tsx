import type { ReactElement } from 'react';
import { useLocalization } from '../hooks/useLocalization';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { title?: string; message?: string; onRetry(): void };

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('common.errors.loadTitle')}
      message={message ?? t('common.errors.loadMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
