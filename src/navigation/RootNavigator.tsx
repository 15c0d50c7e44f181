import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { AboutDeviceScreen } from '../screens/aboutDevice/AboutDeviceScreen';
import { BatchDetailsScreen } from '../screens/batchDetails/BatchDetailsScreen';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { DeviceHubScreen } from '../screens/deviceHub/DeviceHubScreen';
import { DeviceLogsScreen } from '../screens/deviceLogs/DeviceLogsScreen';
import { FirmwareUpdateScreen } from '../screens/firmwareUpdate/FirmwareUpdateScreen';
import { LogViewerScreen } from '../screens/logViewer/LogViewerScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SendToSupportScreen } from '../screens/sendToSupport/SendToSupportScreen';
import { UpdateHistoryScreen } from '../screens/updateHistory/UpdateHistoryScreen';
import { VideoPlayerScreen } from '../screens/videoPlayer/VideoPlayerScreen';
import { WebInterfaceScreen } from '../screens/webInterface/WebInterfaceScreen';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, card, text, accent: primary } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, card, primary, text },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          // A detached screen can get `display: none`, and its FlashList then renders every row.
          detachPreviousScreen: false,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen name="DeviceHub" component={DeviceHubScreen} />
        <Stack.Screen name="DeviceLogs" component={DeviceLogsScreen} />
        <Stack.Screen name="WebInterface" component={WebInterfaceScreen} />
        <Stack.Screen name="FirmwareUpdate" component={FirmwareUpdateScreen} />
        <Stack.Screen name="UpdateHistory" component={UpdateHistoryScreen} />
        <Stack.Screen name="AboutDevice" component={AboutDeviceScreen} />
        <Stack.Screen name="LogViewer" component={LogViewerScreen} />
        <Stack.Screen name="SendToSupport" component={SendToSupportScreen} />
        <Stack.Screen name="BatchDetails" component={BatchDetailsScreen} />
        <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
