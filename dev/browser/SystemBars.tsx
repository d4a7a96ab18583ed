import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { colors, radii } from '../../src/constants/theme';
import { usePolledValue } from '../preview/components/usePolledValue';
import type { Preview } from '../preview/preview';

/** The status bar, Dynamic Island and home indicator, inside the safe-area insets. */
export function SystemBars({ preview }: { preview: Preview }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isOnline = useStore(preview.settingsStore, state => state.isOnline);
  const time = usePolledValue(() =>
    format(
      preview.clock.getNowMs(),
      preview.services.locale.getDateConventions().uses24HourClock
        ? 'HH:mm'
        : 'h:mm',
    ),
  );
  const hasHomeButton = bottom === 0;
  const fontSize = hasHomeButton ? 12 : 17;

  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, { height: top }]}>
        <View style={styles.side}>
          <AppText
            variant="headline"
            maxFontSizeMultiplier={1}
            style={{ fontSize }}
          >
            {time}
          </AppText>
        </View>
        <View style={[styles.center, !hasHomeButton && styles.island]} />
        <View style={styles.side}>
          <Icon
            name={isOnline ? 'signal-cellular-3' : 'airplane'}
            size={fontSize + 1}
          />
          {isOnline && <Icon name="wifi" size={fontSize + 1} />}
          <View style={styles.battery}>
            <Icon name="battery" size={fontSize + 6} />
          </View>
        </View>
      </View>
      {!hasHomeButton && <View style={styles.homeIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  statusBar: { alignItems: 'center', flexDirection: 'row' },
  side: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'center',
  },
  center: { width: 125 },
  island: {
    backgroundColor: colors.background,
    borderRadius: radii.full,
    height: 37,
  },
  battery: { transform: [{ rotate: '90deg' }] },
  homeIndicator: {
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.full,
    height: 5,
    marginBottom: 8,
    width: 139,
  },
});
