import { useId, useLayoutEffect } from 'react';

import { useOverlay, type SheetContent } from './overlayContext';

/**
 * A bottom sheet. Its content renders in the `OverlayHost`, so it has the
 * contexts of the app, and not those of the screen.
 */
export function Sheet({
  isOpen,
  ...content
}: SheetContent & { isOpen: boolean }): null {
  const id = useId();
  const { showSheet, hideSheet } = useOverlay();

  useLayoutEffect(() => {
    if (isOpen) showSheet(id, content);
  });
  useLayoutEffect(() => {
    if (isOpen) return () => hideSheet(id);
  }, [hideSheet, id, isOpen]);

  return null;
}
