import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  text: string;
  /** A button such as Undo. Pressing it also dismisses the toast. */
  action?: { label: string; onPress: () => unknown };
  /** Defaults to a few seconds, and to more for an error or with `action`. */
  durationMs?: number;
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
