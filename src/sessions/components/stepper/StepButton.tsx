import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getControlColors } from '../../../components/controlColors';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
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
    <PressableSurface
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      // A held button stays enabled, so that it receives the release.
      isDisabled={isAtLimit && !isHeld}
      onLongPress={beginHold}
      onPress={onStep}
      onPressOut={() => setIsHeld(false)}
      pressedScale={0.92}
      style={[
        styles.button,
        { backgroundColor: fill, height: size, width: size },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={content} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
  },
});
