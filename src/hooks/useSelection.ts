import { useState, useSyncExternalStore } from 'react';
import { useDependencies } from '../context/DependenciesContext';

function createSelection(onToggle: () => void) {
  const listeners = new Set<() => void>();
  let selectedKeys: ReadonlySet<string> = new Set();

  const setKeys = (keys: ReadonlySet<string>) => {
    selectedKeys = keys;
    listeners.forEach(listener => listener());
  };

  return {
    getKeys: () => selectedKeys,
    replaceKeys: (keys: Iterable<string>) => setKeys(new Set(keys)),
    toggleKey(key: string) {
      const keys = new Set(selectedKeys);
      if (!keys.delete(key)) {
        keys.add(key);
      }
      onToggle();
      setKeys(keys);
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type Selection = ReturnType<typeof createSelection>;

/** A list's selection, outside React state, so that a tap renders one row and not the list. */
export function useSelection(): Selection {
  const { haptics } = useDependencies().platformModules;
  const [selection] = useState(() => createSelection(() => haptics.trigger('selection')));
  return selection;
}

export const useIsSelected = (selection: Selection, key: string) =>
  useSyncExternalStore(selection.subscribe, () => selection.getKeys().has(key));

export const useSelectedKeys = (selection: Selection) =>
  useSyncExternalStore(selection.subscribe, selection.getKeys);

export const useIsAllSelected = (selection: Selection, keys: readonly string[]) =>
  useSyncExternalStore(selection.subscribe, () => keys.every(key => selection.getKeys().has(key)));
