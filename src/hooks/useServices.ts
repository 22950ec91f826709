import { ServicesContext, useRequiredContext } from '../context/appContexts';
import type { Services } from '../services/createServices';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
