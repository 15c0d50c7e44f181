import type { Root } from 'react-dom/client';
import App from '../../App';
import { createHttpClients } from '../../src/api/createHttpClients';
import { ConfigErrorScreen } from '../../src/screens/configError/ConfigErrorScreen';
import { createAppDependencies, type AppDependencies } from '../../src/services/appDependencies';
import { handleAppCommands } from './appCommands';
import { createControlClient } from './controlClient';
import { CONFIG_ERROR_PATH, type PreviewOptions } from './previewOptions';
import { addAnnouncementStandIn } from './standIns/accessibilityInfo';
import { createPlatformModules } from './standIns/createPlatformModules';
import { display } from './standIns/display';
import { createSystemDirectories, eraseFiles } from './standIns/fileSystem/fileSystem';
import { eraseKeyValueStorage } from './standIns/keyValueStorage';
import { createSimulatorMirror } from './standIns/simulatorMirror';
import './app.css';

declare global {
  interface Window {
    /** For browser tests and benchmarks that store or inspect records and files. */
    appDependencies: AppDependencies;
    display: typeof display;
  }
}

const SUPPORT_EMAIL = 'support@example.com';

/** A phone has its fonts at launch. A browser would first lay out text in a fallback font. */
async function loadFonts(): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
}

async function eraseAppData(): Promise<void> {
  await eraseKeyValueStorage();
  await eraseFiles();
}

/** The browser's counterpart of index.js. */
export async function renderApp(root: Root, options: PreviewOptions): Promise<void> {
  const [simulator] = await Promise.all([
    createSimulatorMirror(createControlClient(options.controlBaseUrl)),
    createSystemDirectories(),
    loadFonts(),
  ]);
  await handleAppCommands(eraseAppData);
  addAnnouncementStandIn();
  window.display = display;
  display.setSafeAreaInsets(options.safeAreaInsets);

  if (location.pathname === CONFIG_ERROR_PATH) {
    root.render(<ConfigErrorScreen invalidKeys={['DEVICE_BASE_URL', 'SUPPORT_EMAIL']} />);
    return;
  }

  const { deviceBaseUrl, vendorApiBaseUrl } = options;
  const appConfig = { deviceBaseUrl, vendorApiBaseUrl, supportEmail: SUPPORT_EMAIL };
  const platformModules = createPlatformModules(options.os, simulator);
  const apiClients = createHttpClients(platformModules, appConfig);
  const dependencies = createAppDependencies({ platformModules, apiClients, appConfig });
  window.appDependencies = dependencies;
  root.render(<App dependencies={dependencies} />);
}
