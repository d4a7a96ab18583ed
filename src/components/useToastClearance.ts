import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { spacing } from '../constants/theme';

/** Within this distance of the end of the content, the last row is in view. */
const LAST_ROW_DISTANCE = 56;

interface ScrollMetrics {
  offset: number;
  /** The height of the content without its bottom padding. */
  rowsHeight: number;
  viewportHeight: number;
}

interface ToastClearance {
  /** Pass 0 when no toast shows. */
  setToastHeight(height: number): void;
  updateMetrics(changes: Partial<ScrollMetrics>): void;
}

/**
 * A toast adds its height to `paddingBottom`. If the last row was in view until
 * then, this scrolls it above the toast.
 */
export function useToastClearance(
  paddingBottom: number,
  scrollToOffset: (offset: number) => void,
): ToastClearance {
  const [toastHeight, setToastHeight] = useState(0);
  const metricsRef = useRef<ScrollMetrics>({
    offset: 0,
    rowsHeight: 0,
    viewportHeight: Infinity,
  });

  const revealLastRow = useEffectEvent(() => {
    const { offset, rowsHeight, viewportHeight } = metricsRef.current;
    const endOffset = rowsHeight + paddingBottom - viewportHeight;
    const maxDistance = toastHeight + spacing.cardGap + LAST_ROW_DISTANCE;
    if (offset < endOffset && endOffset - offset <= maxDistance) {
      scrollToOffset(endOffset);
    }
  });
  useEffect(() => {
    if (toastHeight > 0) revealLastRow();
  }, [paddingBottom, toastHeight]);

  return {
    setToastHeight,
    updateMetrics(changes) {
      metricsRef.current = { ...metricsRef.current, ...changes };
    },
  };
}
