import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDependencies } from './src/platform/createNativeDependencies';
import { ForegroundGate } from './src/platform/ForegroundGate';
import { registerReminderHandler } from './src/services/loadServices';

const dependencies = createNativeDependencies();

// A notification action can start the process without mounting any component.
registerReminderHandler(dependencies);

function Root() {
  return (
    <ForegroundGate>
      <App dependencies={dependencies} />
    </ForegroundGate>
  );
}

AppRegistry.registerComponent(appName, () => Root);
