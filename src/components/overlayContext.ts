import { createContext, use, type ReactNode } from 'react';

export interface SheetContent {
  /** Called for a tap outside, a drag down and VoiceOver's escape gesture. */
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Stays visible below the scrolling `children`, for buttons. */
  footer?: ReactNode;
  /** `children` is a list that scrolls by itself, so the sheet takes a fixed height. */
  hasList?: boolean;
  message?: string;
}

export interface Overlay {
  /** Opens the sheet `id`, or replaces its content. */
  showSheet(id: string, content: SheetContent): void;
  hideSheet(id: string): void;
  /** False as soon as `hideSheet` is called, also before the next render. */
  isSheetOpen(id: string): boolean;
}

export const OverlayContext = createContext<Overlay | null>(null);

/** The id of the enclosing sheet. Null on a screen. */
export const SheetIdContext = createContext<string | null>(null);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (overlay === null) {
    throw new Error('useOverlay must be called below OverlayHost');
  }
  return overlay;
}
