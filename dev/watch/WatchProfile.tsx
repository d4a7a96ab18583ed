import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { efforts } from '../../src/constants/efforts';
import { applyOpacity, colors } from '../../src/constants/theme';
import { decodeProfile } from './core/profileBar';

interface WatchProfileProps {
  profile: string;
  height: number;
  /** Dims the profile after this fraction of its width. */
  progress?: number;
}

export function WatchProfile({
  profile,
  height,
  progress = 1,
}: WatchProfileProps): ReactElement {
  return (
    <View aria-hidden style={[styles.profile, { height }]}>
      {decodeProfile(profile).map(({ effort, left, width }) => (
        <View
          key={left}
          style={[
            styles.bar,
            {
              backgroundColor: efforts[effort].color,
              height: height * efforts[effort].barHeight,
              left: `${100 * left}%`,
              width: `${100 * width}%`,
            },
          ]}
        />
      ))}
      <View style={[styles.upcoming, { left: `${100 * progress}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignSelf: 'stretch' },
  bar: { borderRadius: 2.5, bottom: 0, position: 'absolute' },
  upcoming: {
    backgroundColor: applyOpacity(colors.background, 0.65),
    bottom: 0,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
