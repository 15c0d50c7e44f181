import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the screen when the `record` that it shows is deleted, as soon as it is focused. */
export function useCloseWhenMissing(record: object | undefined): void {
  const navigation = useNavigation();
  const isMissing = record === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isMissing) {
        navigation.goBack();
      }
    }, [isMissing, navigation]),
  );
}
