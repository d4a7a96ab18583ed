import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { durationsMs } from '../constants/theme';
import { SheetView, type SheetContent } from './SheetView';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet slides out. */
  isOpen: boolean;
}

interface Overlay {
  /** Opens the sheet `id`, or replaces its content. */
  showSheet(id: string, content: SheetContent): void;
  hideSheet(id: string): void;
}

export interface OverlayHostRef {
  /** Closes each open sheet as a tap outside does. */
  dismissSheets(): void;
}

const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (overlay === null) {
    throw new Error('useOverlay must be called below OverlayHost');
  }
  return overlay;
}

/**
 * Draws sheets above `children`, in the same view tree. iOS presents one native
 * modal at a time, so a `Modal` could not lead to another or to the share sheet.
 */
export function OverlayHost({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<OverlayHostRef>;
}): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const overlay = useMemo<Overlay>(
    () => ({
      showSheet(id, content) {
        const shown = { id, content, isOpen: true };
        setEntries(current =>
          current.some(entry => entry.id === id)
            ? current.map(entry => (entry.id === id ? shown : entry))
            : [...current, shown],
        );
      },
      hideSheet: id =>
        setEntries(current =>
          current.some(entry => entry.id === id && entry.isOpen)
            ? current.map(entry =>
                entry.id === id ? { ...entry, isOpen: false } : entry,
              )
            : current,
        ),
    }),
    [],
  );

  useImperativeHandle(ref, () => ({
    dismissSheets: () =>
      entries
        .filter(entry => entry.isOpen)
        .forEach(entry => entry.content.onClose()),
  }));

  const topSheetId = entries.findLast(entry => entry.isOpen)?.id;
  const closingCount = entries.filter(entry => !entry.isOpen).length;
  useEffect(() => {
    if (closingCount === 0) return;
    const timerId = setTimeout(
      () => setEntries(current => current.filter(entry => entry.isOpen)),
      durationsMs.transition,
    );
    return () => clearTimeout(timerId);
  }, [closingCount]);

  return (
    <OverlayContext value={overlay}>
      <View style={styles.fill}>
        {/* A view that is flattened until `aria-hidden` is set would reparent the screens. */}
        <View
          aria-hidden={topSheetId !== undefined}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
        {entries.map(({ id, content }) => (
          <SheetView key={id} {...content} isOpen={id === topSheetId} />
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
