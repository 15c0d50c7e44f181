import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';

/** Codegen turns this interface into the base class of WifiBindingModule.kt. */
export interface Spec extends TurboModule {
  bindToWifi(): Promise<void>;
  releaseWifi(): Promise<void>;
}

export default Platform.OS === 'android'
  ? TurboModuleRegistry.getEnforcing<Spec>('WifiBinding')
  : null;
