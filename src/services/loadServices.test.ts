import { createFakeDependencies } from '../../test/fakes/createFakeDependencies';
import { loadServices } from './loadServices';

it('shares one start between concurrent callers', async () => {
  const { dependencies } = createFakeDependencies();

  const [first, second] = await Promise.all([
    loadServices(dependencies),
    loadServices(dependencies),
  ]);

  expect(second).toBe(first);
});

it('starts again after a failure', async () => {
  const { dependencies, database } = createFakeDependencies();
  database.failStatements(/CREATE TABLE `photos`/);
  await expect(loadServices(dependencies)).rejects.toThrow('Simulated failure');
  database.setStatementListener(null);

  const services = await loadServices(dependencies);

  expect(await services.profile.findProfile()).toBeNull();
});
