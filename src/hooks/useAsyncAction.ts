import { useRef, useState } from 'react';
import { useShowToast } from '../context/ToastContext';
import { describeError } from '../i18n/descriptions';

/** Runs a button's `action` once at a time. A failure goes to `showError`, or else to a toast. */
export function useAsyncAction(action: () => unknown, showError?: (message: string) => void) {
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // State would not stop a second tap that arrives before the next render.
  const isRunning = useRef(false);

  const runAction = async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action();
    } catch (error) {
      if (showError) {
        showError(describeError(error));
      } else {
        showToast(describeError(error), 'danger');
      }
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  };

  return { runAction, isPending };
}
