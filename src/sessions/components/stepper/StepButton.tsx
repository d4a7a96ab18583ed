import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { getControlColors } from '../../../components/controlColors';
import { Icon, type IconName } from '../../../components/Icon';
import { radii } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface StepButtonProps {
  icon: IconName;
  isAtLimit: boolean;
  label: string;
  onStep: () => void;
  size: number;
  tint: string;
}

/** Steps once per tap, and repeatedly while it is held. */
export function StepButton({
  icon,
  isAtLimit,
  label,
  onStep,
  size,
  tint,
}: StepButtonProps): ReactElement {
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const { fill, content } = getControlColors('primary', isAtLimit, tint);

  function applyStep(): void {
    haptics.triggerHaptic('selection');
    onStep();
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld || isAtLimit) return;
    const timerId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isAtLimit, isHeld]);

  function beginHold(): void {
    applyStep();
    setIsHeld(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      // A held button stays enabled, so that it receives the release.
      disabled={isAtLimit && !isHeld}
      onLongPress={beginHold}
      onPress={applyStep}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, height: size, width: size },
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={content} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.75, transform: [{ scale: 0.92 }] },
});
