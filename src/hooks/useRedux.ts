import { useDispatch, useSelector, useStore } from 'react-redux';
import type { createAppStore, RootState } from '../redux/store';
import type { AppDependencies, AppDispatch } from '../services/appDependencies';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<ReturnType<typeof createAppStore<AppDependencies>>>();
