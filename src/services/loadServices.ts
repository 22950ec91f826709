import type { AppDependencies } from '../types/dependencies.type';
import { ignoreCleanupError } from './cleanup';
import { createServices, type Services } from './createServices';

const servicesByDependencies = new WeakMap<
  AppDependencies,
  Promise<Services>
>();

async function startServices(dependencies: AppDependencies): Promise<Services> {
  const services = await createServices(dependencies);
  await services.erase.finishInterruptedErase();
  await dependencies.fileSystem.clearTemporaryFiles().catch(ignoreCleanupError);
  // The first screen depends on neither task, and neither rejects.
  // The cleanup reads every photo record, so it must not be ahead of the first screen's queries.
  void services.reminders
    .reconcileReminders()
    .then(services.storedFiles.deleteUnreferencedFiles);
  return services;
}

/**
 * Starts the services once, so that the screens and the notification handler
 * share one database connection. A call after a failed start tries again.
 */
export function loadServices(dependencies: AppDependencies): Promise<Services> {
  let services = servicesByDependencies.get(dependencies);
  if (!services) {
    services = startServices(dependencies);
    servicesByDependencies.set(dependencies, services);
    services.catch(() => servicesByDependencies.delete(dependencies));
  }
  return services;
}

/** An entry point calls this once, outside React, because actions also arrive while the app is closed. */
export function registerReminderHandler(dependencies: AppDependencies): void {
  dependencies.reminders.subscribeToActions(async action => {
    const services = await loadServices(dependencies);
    await services.reminders.handleAction(action);
  });
}
