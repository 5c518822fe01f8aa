import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** @param {import('react').PropsWithChildren} props */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

/** @returns {(message: string) => void} Shows and announces a brief message. */
export function useToast() {
  return useContext(ToastContext);
}
