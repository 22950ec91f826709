import { launchServices } from '../createTestServices';
import { readDeviceState } from './diaryState';

const DEVICE_OPERATIONS = {
  fileSystem: [
    'createDirectory',
    'listDirectory',
    'getFileSize',
    'readText',
    'readTextPrefix',
    'writeText',
    'appendText',
    'copyFile',
    'moveFile',
    'deletePath',
    'clearTemporaryFiles',
  ],
  archiver: ['createArchive', 'listEntries', 'extractArchive'],
  flagStore: ['getFlag', 'setFlag', 'clearFlags'],
  imageProcessor: ['encodeJpegFile'],
  photoRenderer: ['clearCache'],
  reminders: ['scheduleReminder', 'cancelReminders', 'dismissNotifications'],
};

function interceptMethods(target, methodNames, beforeOperation) {
  const methods = methodNames.map(name => [
    name,
    async (...args) => {
      await beforeOperation(`${name} ${args[0]}`);
      return target[name](...args);
    },
  ]);
  return { ...target, ...Object.fromEntries(methods) };
}

/** Returns dependencies that await `beforeOperation` before each SQL statement and device operation. */
function interceptDependencies(dependencies, beforeOperation) {
  const intercepted = Object.entries(DEVICE_OPERATIONS).map(
    ([name, methodNames]) => [
      name,
      interceptMethods(dependencies[name], methodNames, beforeOperation),
    ],
  );
  return {
    ...dependencies,
    ...Object.fromEntries(intercepted),
    openSqlDriver: async () =>
      interceptMethods(
        await dependencies.openSqlDriver(),
        ['executeSql'],
        beforeOperation,
      ),
  };
}

/**
 * Runs the action with a fault at the operation `faultIndex`, then launches again.
 * A `failure` rejects that one operation. After a `kill`, no operation runs or settles.
 */
async function runWithFault({ createApp, runAction, fault }, faultIndex) {
  const app = await createApp();
  const operations = [];
  let hasLaunched = false;
  let reportKill;
  const killed = new Promise(resolve => (reportKill = resolve));

  async function beforeOperation(description) {
    if (!hasLaunched) {
      return;
    }
    const index = operations.push(description) - 1;
    if (fault === 'failure' && index === faultIndex) {
      throw new Error(`Simulated failure of: ${description}`);
    }
    if (fault === 'kill' && index >= faultIndex) {
      reportKill();
      await new Promise(() => {});
    }
  }

  const services = await launchServices(
    interceptDependencies(app.dependencies, beforeOperation),
  );
  const initialState = await readDeviceState(app);
  hasLaunched = true;
  const settled = runAction({ ...app, services }).then(
    () => 'resolved',
    () => 'rejected',
  );
  await Promise.race([settled, killed]);
  const operationCount = operations.length;
  // The kill can hit a background operation that starts just as the action resolves.
  const isKilled = fault === 'kill' && operationCount > faultIndex;
  const result = isKilled ? 'killed' : await settled;

  await app.restartServices();
  return {
    result,
    operationCount,
    operation: operations[faultIndex],
    initialState,
    finalState: await readDeviceState(app),
  };
}

/** Injects `fault` at each operation of `runAction` in turn. `faultlessRun` has none. */
export async function runWithEachFault(scenario) {
  const faultlessRun = await runWithFault(scenario, Infinity);
  const runs = [];
  for (let index = 0; index < faultlessRun.operationCount; index++) {
    runs.push(await runWithFault(scenario, index));
  }
  return { faultlessRun, runs };
}

/** Returns the distinct outcomes, such as `rejected: old state`. A mixed state names its operation. */
export async function listFaultOutcomes(scenario) {
  const { faultlessRun, runs } = await runWithEachFault(scenario);
  const stateNames = new Map([
    [JSON.stringify(faultlessRun.initialState), 'old state'],
    [JSON.stringify(faultlessRun.finalState), 'new state'],
  ]);
  const outcomes = runs.map(({ result, operation, finalState }) => {
    const stateName =
      stateNames.get(JSON.stringify(finalState)) ??
      `mixed state after ${operation}`;
    return `${result}: ${stateName}`;
  });
  return [...new Set(outcomes)];
}
