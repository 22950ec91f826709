import { useState, type ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { LocalizationContext } from '../../context/appContexts';
import { ThemeProvider } from '../../context/ThemeProvider';
import { useDependencies } from '../../hooks/useDependencies';
import { createLocalization } from '../../i18n/localization';

type Props = { hasFailed: boolean; onRetry(): void };

function StartupError({ onRetry }: Pick<Props, 'onRetry'>): ReactElement {
  const { getLocaleSettings } = useDependencies();
  const [localization] = useState(() =>
    createLocalization('system', getLocaleSettings()),
  );
  const { t } = localization;
  return (
    <LocalizationContext value={localization}>
      <ErrorState
        title={t('common.errors.startTitle')}
        message={t('common.errors.startMessage')}
        onRetry={onRetry}
      />
    </LocalizationContext>
  );
}

/** Preferences have not loaded yet, so this follows the phone's language and theme. */
export function StartupScreen({ hasFailed, onRetry }: Props): ReactElement {
  return (
    <ThemeProvider preference="system">
      <Screen>{hasFailed && <StartupError onRetry={onRetry} />}</Screen>
    </ThemeProvider>
  );
}
