import { useState, type ReactElement } from 'react';
import { QuarantineButton } from '../../components/backup/QuarantineButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { LocalizationContext } from '../../context/appContexts';
import { ConfirmationProvider } from '../../context/ConfirmationProvider';
import { useDependencies } from '../../hooks/useDependencies';
import { createLocalization } from '../../i18n/localization';

type Props = { isDatabaseCorrupt: boolean; onRetry(): void };

/** Quarantine cannot be undone, so a failure that may be transient does not offer it. */
export function StartupErrorScreen({
  isDatabaseCorrupt,
  onRetry,
}: Props): ReactElement {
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
            message={t(
              isDatabaseCorrupt
                ? 'backup.quarantine.startMessage'
                : 'common.errors.startMessage',
            )}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
            {isDatabaseCorrupt && <QuarantineButton />}
          </EmptyState>
        </Screen>
      </ConfirmationProvider>
    </LocalizationContext>
  );
}
