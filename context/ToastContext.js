import { createContext, use, useCallback, useEffect, useState } from 'react';
import { DependencyContext } from './DependencyContext';

const TOAST_DURATION_MS = 3500;

// Two contexts, so that a toast re-renders the banner and not its callers.
export const ToastContext = createContext(null);
export const ShowToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const { announce } = use(DependencyContext);
  const [toast, setToast] = useState(null);

  const showToast = useCallback(
    (message, icon) => {
      setToast({ message, icon });
      announce(message);
    },
    [announce],
  );

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
};
