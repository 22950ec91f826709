import { useEffect, useState } from 'react';
import type { Profile } from '../domain/entities/profile';
import type { Services } from '../services/createServices';
import { loadServices } from '../services/loadServices';
import { isCorruptionError } from '../storage/isCorruptionError';
import type { AppDependencies } from '../types/dependencies.type';

/** Only a corrupt database is known to fail again. */
export type StartupFailure = 'failed' | 'corrupt';

type StartupState =
  | { status: 'loading' | StartupFailure }
  | { status: 'ready'; services: Services; profile: Profile | null };

async function startApp(dependencies: AppDependencies): Promise<StartupState> {
  try {
    const services = await loadServices(dependencies);
    return {
      status: 'ready',
      services,
      profile: await services.profile.findProfile(),
    };
  } catch (error) {
    return { status: isCorruptionError(error) ? 'corrupt' : 'failed' };
  }
}

export function useStartup(
  dependencies: AppDependencies,
): StartupState & { retryStartup(): void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      void startApp(dependencies).then(setState);
    } else {
      void dependencies.system.hideSplashScreen();
    }
  }, [state.status, dependencies]);

  return { ...state, retryStartup: () => setState({ status: 'loading' }) };
}
