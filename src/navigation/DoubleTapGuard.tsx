import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * Absorbs touches just after a screen opens. The second tap of a double tap on
 * Start would otherwise press Next block, which has the same position.
 */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <>
      {children}
      {isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
