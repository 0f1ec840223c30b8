import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, tone?: Toast['tone']): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
}
