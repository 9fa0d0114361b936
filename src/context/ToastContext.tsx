import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

const ToastMessageContext = createContext<string | null>(null);
const ShowToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext.Provider value={showToast}>
      <ToastMessageContext.Provider value={toast?.message ?? null}>
        {children}
      </ToastMessageContext.Provider>
    </ShowToastContext.Provider>
  );
}

export function useToast(): (message: string) => void {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}

/** Returns a function that tells the user why an action failed. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error));
}

export function useToastMessage(): string | null {
  return useContext(ToastMessageContext);
}
