import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'danger';

export const ToastContext = createContext<(message: string, tone?: ToastTone) => void>(() => {});

export const useShowToast = () => useContext(ToastContext);
