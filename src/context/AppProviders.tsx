import { useState, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import type { Profile } from '../domain/entities/profile';
import { useAppForeground } from '../hooks/useAppForeground';
import { useClockTimer } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { useToastLifecycle } from '../hooks/useToast';
import type { Services } from '../services/createServices';
import { createUiStore } from '../store/store';
import { ServicesContext } from './appContexts';
import { PreferencesProvider } from './PreferencesProvider';
import { ProfileProvider } from './ProfileProvider';
import { QueryProvider } from './QueryProvider';

type Props = {
  services: Services;
  initialProfile: Profile | null;
  children: ReactNode;
};

/** A component of its own, so that its state changes re-render no screen. */
function AppEffects(): null {
  const { reminders } = useServices();
  useAppForeground(reminders.reconcileReminders);
  useClockTimer();
  useToastLifecycle();
  useTimeZoneReload();
  return null;
}

export function AppProviders({
  services,
  initialProfile,
  children,
}: Props): ReactElement {
  const [store] = useState(createUiStore);
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryProvider>
          <AppEffects />
          <PreferencesProvider>
            <ProfileProvider initialProfile={initialProfile}>
              {children}
            </ProfileProvider>
          </PreferencesProvider>
        </QueryProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
