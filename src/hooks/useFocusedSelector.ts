import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { RootState } from '../redux/store';
import { useAppStore } from './useRedux';

/**
 * Like `useAppSelector`, but ignores store changes while the screen is not focused. For selectors
 * that walk every log, on screens that stay mounted under others. `selector` must be memoized.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => {}),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
