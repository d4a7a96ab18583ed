import {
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
import {
  OverlayContext,
  SheetIdContext,
  type Overlay,
  type SheetContent,
} from './overlayContext';
import { SheetView } from './SheetView';
import { ToastScope } from './Toast';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet slides out. */
  isOpen: boolean;
}

export interface OverlayHostRef {
  /** Closes each open sheet as a tap outside does. */
  dismissSheets(): void;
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
  const overlay = useMemo((): Overlay => {
    const openIds = new Set<string>();
    return {
      isSheetOpen: id => openIds.has(id),
      showSheet(id, content) {
        openIds.add(id);
        const shown = { id, content, isOpen: true };
        setEntries(current =>
          current.some(entry => entry.id === id)
            ? current.map(entry => (entry.id === id ? shown : entry))
            : [...current, shown],
        );
      },
      hideSheet(id) {
        if (!openIds.delete(id)) return;
        setEntries(current =>
          current.map(entry =>
            entry.id === id ? { ...entry, isOpen: false } : entry,
          ),
        );
      },
    };
  }, []);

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
          <ToastScope isFrontmost={topSheetId === undefined}>
            {children}
          </ToastScope>
        </View>
        {entries.map(({ id, content }) => (
          <SheetIdContext key={id} value={id}>
            <ToastScope isFrontmost={id === topSheetId}>
              <SheetView {...content} isOpen={id === topSheetId} />
            </ToastScope>
          </SheetIdContext>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
