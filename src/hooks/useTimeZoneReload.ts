import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/store';
import { useAppForeground } from './useAppForeground';
import { useDependencies } from './useDependencies';

/** Hermes keeps the launch time zone, so a change reloads the app once no form has unsaved changes. */
export function useTimeZoneReload(): void {
  const { getLocaleSettings, launchTimeZone, system } = useDependencies();
  const [systemTimeZone, setSystemTimeZone] = useState(
    () => getLocaleSettings().timeZone,
  );
  const hasChangedForm = useAppSelector(state => state.changedForms.count > 0);
  const shouldReload = systemTimeZone !== launchTimeZone && !hasChangedForm;

  useAppForeground(() => setSystemTimeZone(getLocaleSettings().timeZone));

  useEffect(() => {
    if (shouldReload) {
      void system.reloadApp();
    }
  }, [shouldReload, system]);
}
