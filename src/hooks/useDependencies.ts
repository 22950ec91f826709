import {
  DependenciesContext,
  useRequiredContext,
} from '../context/appContexts';
import type { AppDependencies } from '../types/dependencies.type';

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
