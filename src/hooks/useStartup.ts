import { useEffect, useState } from 'react';
import type { Profile } from '../domain/entities/profile';
import type { Services } from '../services/createServices';
import { loadServices } from '../services/loadServices';
import type { AppDependencies } from '../types/dependencies.type';

type StartupState =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; services: Services; profile: Profile | null };

async function startApp(dependencies: AppDependencies): Promise<StartupState> {
  try {
    const services = await loadServices(dependencies);
    return {
      status: 'ready',
      services,
      profile: await services.profile.findProfile(),
    };
  } catch {
    return { status: 'failed' };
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
