import { Fragment } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { registerReminderHandler } from '../src/services/loadServices';
import { createBrowserDevice, type BrowserDevice } from './createBrowserDevice';
import { overrideFontScale } from './phone/overrideFontScale';
import { PhoneFrame } from './phone/PhoneFrame';
import { StatusBar } from './phone/StatusBar';
import {
  formatPreviewUrl,
  parsePreviewOptions,
  type PreviewOptions,
} from './previewOptions';
import { seedScenario } from './seedScenario';
import { hideSplashScreen } from './standIns/browserSystem';

const MIN_FRAMED_WINDOW_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);
let launchCount = 0;

/** Loads every font at once, so that the page keeps working in offline mode. */
async function loadFonts(): Promise<void> {
  await Promise.all(Array.from(document.fonts, font => font.load()));
}

function launchApp(device: BrowserDevice, options: PreviewOptions): void {
  // Services are cached by dependencies object, so each launch gets its own copy.
  const dependencies = { ...device.dependencies };
  registerReminderHandler(dependencies);
  root.render(
    <Fragment key={++launchCount}>
      <App dependencies={dependencies} />
      {options.statusBar && <StatusBar />}
    </Fragment>,
  );
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const { scenario, dayCount, persist, ...optionsAfterSeeding } = options;
  if (persist) {
    // A reload must not seed the scenario again.
    history.replaceState(null, '', formatPreviewUrl(optionsAfterSeeding));
  }
  if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    root.render(<PhoneFrame options={options} />);
    await hideSplashScreen();
    return;
  }

  const [device] = await Promise.all([
    createBrowserDevice(options),
    loadFonts(),
  ]);
  if (scenario) {
    await seedScenario(device, scenario, dayCount);
  }
  if (options.fontScale) {
    overrideFontScale(options.fontScale);
  }
  window.relaunchApp = () => launchApp(device, options);
  launchApp(device, options);
}

startPreview().catch(async error => {
  reportError(error);
  root.render(<pre>{String(error)}</pre>);
  await hideSplashScreen();
});
