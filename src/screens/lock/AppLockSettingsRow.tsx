import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useLocalization } from '../../hooks/useLocalization';
import { usePreferences } from '../../hooks/usePreferences';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useServices } from '../../hooks/useServices';

export function AppLockSettingsRow(): ReactElement {
  const { t } = useLocalization();
  const { deviceAuthentication } = useDependencies();
  const { appLock } = useServices();
  const { isAppLockEnabled } = usePreferences();
  const enrollmentQuery = useServiceQuery(['isEnrolled'], () =>
    deviceAuthentication.isEnrolled(),
  );

  const toggleAction = useAction(async (isEnabled: boolean) => {
    switch (await appLock.setAppLockEnabled(isEnabled)) {
      case 'changed':
        return { message: t(isEnabled ? 'lock.enabled' : 'lock.disabled') };
      case 'notEnrolled':
        return { message: t('lock.noPasscodeMessage'), isError: true };
      case 'notAuthenticated':
        return false;
    }
  });

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('lock.title')}
      subtitle={
        enrollmentQuery.data === false ? t('lock.noPasscodeHint') : null
      }
      value={isAppLockEnabled}
      onChange={toggleAction.run}
    />
  );
}
