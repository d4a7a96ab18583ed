import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii } from '../constants/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';

const THUMB_TRAVEL = 20;
const timing = { duration: durationsMs.transition };

interface ToggleProps {
  label: string;
  onChange: (value: boolean) => unknown;
  value: boolean;
  detail?: string;
  icon?: IconName;
  isDisabled?: boolean;
  tint?: string;
}

/** A row of a `ListGroup` that is one switch over its whole width. */
export function Toggle({
  label,
  onChange,
  value,
  detail,
  icon,
  isDisabled = false,
  tint = colors.accent,
}: ToggleProps): ReactElement {
  const trackColor = value ? tint : colors.control;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, timing),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, timing) }],
  }));

  return (
    <PressableSurface
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={detail}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      pressedScale={1}
    >
      <ListRow
        label={label}
        detail={detail}
        icon={icon}
        iconColor={tint}
        trailing={
          <Animated.View
            style={[styles.track, isDisabled && styles.disabled, trackStyle]}
          >
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </Animated.View>
        }
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, padding: 2, width: 51 },
  disabled: { opacity: 0.4 },
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.full,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
    height: 27,
    width: 27,
  },
});
