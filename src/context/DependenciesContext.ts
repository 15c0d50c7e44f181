import { createContext, useContext } from 'react';
import type { AppDependencies } from '../services/appDependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

/** For screens. Workflows get the dependencies as the thunks' extra argument. */
export function useDependencies(): Pick<AppDependencies, 'appConfig' | 'platformModules'> {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
