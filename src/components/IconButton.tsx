import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes } from '../constants/theme';
import { getControlColors, type ControlVariant } from './controlColors';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type ControlProps } from './PressableSurface';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  iconSize?: number;
  size?: number;
  /** For layout only, such as a margin. */
  style?: StyleProp<ViewStyle>;
  tint?: string;
  variant?: ControlVariant;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  meaning,
  size = sizes.iconButton,
  iconSize = Math.round(size * 0.54),
  style,
  tint,
  variant = 'glass',
}: IconButtonProps): ReactElement {
  const { fill, content } = getControlColors(variant, isDisabled, tint);
  return (
    <PressableSurface
      aria-label={label}
      haptic="impact"
      isDisabled={isDisabled}
      meaning={meaning}
      onPress={onPress}
      pressedScale={0.92}
      style={[
        styles.button,
        { backgroundColor: fill, height: size, width: size },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={content} />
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
