import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the Logs tab, filtered to one device. */
export function useShowLocalLogs(deviceId: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Logs', params: { section: 'local', deviceId } },
      { pop: true },
    );
}
