import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { createHttpClients } from './src/api/createHttpClients';
import { parseAppConfig } from './src/lib/parseAppConfig';
import { environment } from './src/native/environment';
import { platformModules } from './src/native/platformModules';
import { ConfigErrorScreen } from './src/screens/configError/ConfigErrorScreen';
import { createAppDependencies } from './src/services/appDependencies';

function createRootElement() {
  const configResult = parseAppConfig(environment, { isDebugBuild: __DEV__ });
  if (!configResult.isValid) {
    return <ConfigErrorScreen invalidKeys={configResult.invalidKeys} />;
  }
  const { appConfig } = configResult;
  const apiClients = createHttpClients(platformModules, appConfig);
  const dependencies = createAppDependencies({ platformModules, apiClients, appConfig });
  return <App dependencies={dependencies} initialMetrics={initialWindowMetrics} />;
}

// Android can mount the root again in the same process, which must keep its one device queue.
const rootElement = createRootElement();
const Root = () => rootElement;

AppRegistry.registerComponent(appName, () => Root);
