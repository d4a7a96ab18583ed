import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FloatingPanel,
  usePanelBottomInset,
} from '../../components/FloatingPanel';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { radii, sizes } from '../../constants/theme';
import type { RunView } from '../hooks/useRunView';
import { BlockControls } from './BlockControls';
import { PlayPauseButton, TrackButton } from './TransportButtons';

const SHORT_SCREEN_SCALE = 0.82;

export function ControlPanel({ run }: { run: RunView }): ReactElement {
  const marginBottom = usePanelBottomInset();
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  const trackButtonSize = Math.round(sizes.transportButton * scale);

  return (
    <FloatingPanel style={[styles.panel, { gap: 15 * scale, marginBottom }]}>
      <View style={styles.transportRow}>
        <TrackButton action="previous" run={run} size={trackButtonSize} />
        <PlayPauseButton
          run={run}
          size={Math.round(sizes.playButton * scale)}
        />
        <TrackButton action="skip" run={run} size={trackButtonSize} />
      </View>
      <BlockControls run={run} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radii.controlPanel,
    padding: 15,
  },
  transportRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 30,
    justifyContent: 'center',
  },
});
