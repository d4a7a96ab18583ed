import { useEffect, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { applyOpacity, colors } from '../../src/constants/theme';
import type { Clock } from '../../src/utils/clock';
import type { FakeWatchBridge } from '../fakeWatchBridge';
import { createSimulatedWatch } from './simulatedWatch';
import { WatchRoot } from './WatchRoot';

interface WatchSimulatorProps {
  bridge: FakeWatchBridge;
  clock: Clock;
  /** Called by a tap on the dimmed display. */
  onRaiseWrist(): void;
}

/** The watch app in a 46 mm case. Its components mirror `targets/watch/Views`. */
export function WatchSimulator({
  bridge,
  clock,
  onRaiseWrist,
}: WatchSimulatorProps): ReactElement {
  const watch = useMemo(
    () => createSimulatedWatch(bridge.phoneConnection, clock),
    [bridge, clock],
  );
  useEffect(() => watch.launch(), [watch]);
  const { state } = useStore(watch.store);

  return (
    <View role="region" aria-label="Apple Watch" style={styles.frame}>
      <View style={[styles.hardwareButton, styles.crown]} />
      <View style={[styles.hardwareButton, styles.sideButton]} />
      <View style={styles.case}>
        <WatchRoot state={state} clock={clock} sendEvent={watch.sendEvent} />
        {!state.isActive && (
          <Pressable
            role="button"
            aria-label="Raise wrist"
            onPress={onRaiseWrist}
            style={[StyleSheet.absoluteFill, styles.dimmed]}
          />
        )}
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
  dimmed: { backgroundColor: applyOpacity(colors.background, 0.55) },
  hardwareButton: {
    backgroundColor: colors.control,
    borderRadius: 4,
    position: 'absolute',
    width: 12,
  },
  crown: { height: 40, right: 0, top: 62 },
  sideButton: { height: 62, right: 4, top: 128 },
});
