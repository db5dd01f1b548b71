import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import Toast from '../../ui/components/Toast';
import { motion } from '../../ui/stylesheets/theme';

const TOAST_DURATION_MS = 4500;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = toast.isVisible
      ? setTimeout(
          () => setToast({ ...toast, isVisible: false }),
          TOAST_DURATION_MS,
        )
      : setTimeout(() => setToast(null), motion.exitDurationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback(
    (message, tone = 'success') => setToast({ message, tone, isVisible: true }),
    [],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};

/** @returns {(message: string, tone?: 'success' | 'info' | 'danger') => void} */
export const useToast = () => useContext(ToastContext);
