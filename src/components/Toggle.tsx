import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../constants/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableSurface } from './PressableSurface';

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
          // The row receives the touches and the VoiceOver focus.
          <View aria-hidden style={styles.switch}>
            <Switch
              disabled={isDisabled}
              ios_backgroundColor={colors.control}
              trackColor={{ false: colors.control, true: tint }}
              value={value}
            />
          </View>
        }
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
