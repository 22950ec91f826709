import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { QuarantineButton } from '../../components/backup/QuarantineButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { LocalizationContext } from '../../context/appContexts';
import { ConfirmationProvider } from '../../context/ConfirmationProvider';
import { useDependencies } from '../../hooks/useDependencies';
import { createLocalization } from '../../i18n/localization';

type Props = { onRetry(): void };

export function StartupErrorScreen({ onRetry }: Props): ReactElement {
  const { getLocaleSettings } = useDependencies();
  const [localization] = useState(() =>
    createLocalization('system', getLocaleSettings()),
  );
  const { t } = localization;
  return (
    <LocalizationContext value={localization}>
      <ConfirmationProvider>
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('common.errors.startTitle')}
            message={t('common.errors.startMessage')}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
            <QuarantineButton />
            <AppText variant="caption" tone="muted" align="center">
              {t('backup.quarantine.hint')}
            </AppText>
          </EmptyState>
        </Screen>
      </ConfirmationProvider>
    </LocalizationContext>
  );
}
