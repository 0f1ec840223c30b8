import { useRuntime } from '../providers/contexts';
import type { ToastState } from '../store/toast.store';

export function useToast(): ToastState['showToast'] {
  return useRuntime().toasts.getState().showToast;
}
