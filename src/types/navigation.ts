import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { DeviceFamily } from '../constants/deviceFamilies';

export type TabParamList = {
  Home: undefined;
  Logs: { section?: 'local' | 'sent'; deviceId?: string } | undefined;
  Videos: { family?: DeviceFamily } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Connect: { family: DeviceFamily };
  DeviceHub: { deviceId: string };
  DeviceLogs: { deviceId: string };
  WebInterface: { deviceId: string };
  FirmwareUpdate: { deviceId: string };
  UpdateHistory: { deviceId: string };
  AboutDevice: { family: DeviceFamily };
  LogViewer: { logFileId: string };
  /** With `problemDeviceId`, the screen preselects that device's latest logs and its details. */
  SendToSupport: { logFileIds: string[] } | { problemDeviceId: string };
  BatchDetails: { batchId: string };
  VideoPlayer: { videoId: string };
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
