import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { Card } from '../../../src/components/Card';
import { Icon, type IconName } from '../../../src/components/Icon';
import {
  PressableSurface,
  type PressHandler,
} from '../../../src/components/PressableSurface';
import { colors, radii } from '../../../src/constants/theme';

// These are denser than the app's controls, so that the panel fits beside the phone.

export function PanelSection({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.section}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={colors.accent} />
        <AppText role="heading" variant="label">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

export function PanelSwitch({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  return (
    <PressableSurface
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      pressedScale={1}
      style={styles.row}
    >
      <AppText variant="secondary" color={colors.text} style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </PressableSurface>
  );
}

export function PanelChoice<Value>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.choice}>
      <AppText variant="secondary" color={colors.text} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map(option => (
          <PressableSurface
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.selected]}
          >
            <AppText
              variant="caption"
              color={
                option.value === value
                  ? colors.text
                  : colors.secondaryTextOnTint
              }
              style={styles.buttonLabel}
            >
              {option.label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

export function PanelActions({
  actions,
}: {
  actions: { icon: IconName; label: string; onPress: PressHandler }[];
}): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, onPress }) => (
        <PressableSurface
          key={label}
          aria-label={label}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={16} />
          <AppText
            variant="caption"
            color={colors.text}
            style={styles.buttonLabel}
          >
            {label}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderRadius: 22, gap: 6, padding: 16, paddingTop: 10 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, minHeight: 32 },
  label: { flexGrow: 1 },
  track: {
    backgroundColor: colors.control,
    borderRadius: radii.full,
    padding: 2,
    width: 40,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.warning },
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.full,
    height: 20,
    width: 20,
  },
  choice: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  options: {
    backgroundColor: colors.separator,
    borderRadius: radii.full,
    flexDirection: 'row',
    padding: 2,
  },
  option: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: 44,
    paddingHorizontal: 9,
  },
  selected: { backgroundColor: '#56565A' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
  action: {
    alignItems: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.full,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: 12,
  },
  buttonLabel: { fontWeight: '600' },
});
