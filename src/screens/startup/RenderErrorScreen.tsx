import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../hooks/useLocalization';

export function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ErrorState
        title={t('common.errors.renderTitle')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
