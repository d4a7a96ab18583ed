import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  text: string;
}

export interface Toasts {
  store: StoreApi<{ toast: ToastMessage | null }>;
  showToast(toast: ToastMessage): void;
  dismissToast(): void;
}

export function createToasts(): Toasts {
  const store: Toasts['store'] = createStore(() => ({ toast: null }));
  return {
    store,
    showToast: toast => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
  };
}
