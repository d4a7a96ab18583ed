import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../src/constants/theme';
import type { Clock } from '../../src/utils/clock';
import type { FakeWatchBridge } from '../fakeWatchBridge';
import { createSimulatedWatch } from './simulatedWatch';
import { WatchRoot } from './WatchRoot';

interface WatchSimulatorProps {
  bridge: FakeWatchBridge;
  clock: Clock;
}

/** The watch app in a 46 mm case. Its components mirror `targets/watch/Views`. */
export function WatchSimulator({
  bridge,
  clock,
}: WatchSimulatorProps): ReactElement {
  const watch = useMemo(
    () => createSimulatedWatch(bridge.phoneConnection, clock),
    [bridge, clock],
  );
  useEffect(() => watch.launch(), [watch]);
  const screen = useStore(watch.store, state => state.screen);

  return (
    <View role="region" aria-label="Apple Watch" style={styles.frame}>
      <View style={[styles.hardwareButton, styles.crown]} />
      <View style={[styles.hardwareButton, styles.sideButton]} />
      <View style={styles.case}>
        <WatchRoot screen={screen} clock={clock} sendEvent={watch.sendEvent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', paddingHorizontal: 7 },
  case: {
    backgroundColor: colors.background,
    borderColor: colors.separator,
    borderRadius: 56,
    borderWidth: 7,
    height: 262,
    overflow: 'hidden',
    width: 222,
  },
  hardwareButton: {
    backgroundColor: colors.control,
    borderRadius: 4,
    position: 'absolute',
    width: 12,
  },
  crown: { height: 40, right: 0, top: 62 },
  sideButton: { height: 62, right: 4, top: 128 },
});
