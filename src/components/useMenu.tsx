import { useCallback, useEffect, useId, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useOverlay } from './overlayContext';
import { PressableSurface } from './PressableSurface';

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  /** Disables the item, and is shown below `label`. */
  disabledReason?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** For one of several choices. The selected one has a check mark. */
  isSelected?: boolean;
}

type ShowMenu = (menu: { title: string; items: MenuItem[] }) => void;

function MenuRow({
  label,
  onPress,
  disabledReason,
  icon,
  isDestructive = false,
  isSelected,
}: MenuItem): ReactElement {
  const isDisabled = disabledReason !== undefined;
  const enabledColor = isDestructive ? colors.destructive : colors.text;
  const color = isDisabled ? colors.secondaryText : enabledColor;
  return (
    <PressableSurface
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={disabledReason}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {isDisabled && <AppText variant="secondary">{disabledReason}</AppText>}
      </View>
      {isSelected && <Icon name="check" size={22} color={colors.accent} />}
    </PressableSurface>
  );
}

/** Shows actions in a sheet, which closes before the chosen action runs. */
export function useMenu(): ShowMenu {
  const id = useId();
  const { showSheet, hideSheet } = useOverlay();

  useEffect(() => () => hideSheet(id), [hideSheet, id]);

  return useCallback(
    ({ title, items }) => {
      const closeMenu = (): void => hideSheet(id);
      const selectItem = (item: MenuItem): void => {
        closeMenu();
        item.onPress();
      };
      Keyboard.dismiss();
      showSheet(id, {
        title,
        onClose: closeMenu,
        children: (
          <View style={styles.group}>
            {items.map(item => (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => selectItem(item)}
              />
            ))}
          </View>
        ),
        footer: (
          <Button label="Cancel" onPress={closeMenu} variant="secondary" />
        ),
      });
    },
    [hideSheet, id, showSheet],
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: radii.card,
    gap: 1,
    marginTop: 8,
    overflow: 'hidden',
  },
  row: {
    alignItems: 'center',
    backgroundColor: colors.separator,
    flexDirection: 'row',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 1 },
});
