import { useCallback, useEffect, useId, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { useOverlay } from './overlayContext';

interface Confirmation {
  confirmLabel: string;
  title: string;
  cancelLabel?: string;
  /** Drawn below `message`. */
  content?: ReactNode;
  isDestructive?: boolean;
  message?: string;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

/**
 * Asks in a sheet, and resolves to true for the confirm button. A dismissal, a
 * newer request and the unmounting of the caller resolve to false.
 */
export function useConfirmation(): RequestConfirmation {
  const id = useId();
  const { showSheet, hideSheet } = useOverlay();
  const settleRef = useRef<(isConfirmed: boolean) => void>(null);

  useEffect(() => () => settleRef.current?.(false), []);

  return useCallback(
    ({
      confirmLabel,
      title,
      cancelLabel = 'Cancel',
      content,
      isDestructive = false,
      message,
    }) =>
      new Promise(resolve => {
        const settle = (isConfirmed: boolean): void => {
          hideSheet(id);
          resolve(isConfirmed);
        };
        settleRef.current?.(false);
        settleRef.current = settle;
        Keyboard.dismiss();
        showSheet(id, {
          title,
          message,
          children: content,
          onClose: () => settle(false),
          footer: (
            <>
              <Button
                label={confirmLabel}
                onPress={() => settle(true)}
                variant={isDestructive ? 'destructive' : 'primary'}
              />
              <Button
                label={cancelLabel}
                onPress={() => settle(false)}
                variant="secondary"
              />
            </>
          ),
        });
      }),
    [hideSheet, id, showSheet],
  );
}
