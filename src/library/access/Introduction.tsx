import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import { OnboardingPoint } from './OnboardingPoint';

/** What the app does, and the two things that it needs. */
export function Introduction(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" color={colors.accent}>
          Splitbeat
        </AppText>
        <AppText role="heading" variant="largeTitle">
          {'Music that follows your\u00A0workout'}
        </AppText>
      </View>
      <OnboardingPoint
        badge={<Icon name="music-box-multiple" color={colors.accent} />}
        message="We need access to find your songs and playlists."
        tint={colors.accent}
        title="Your music library"
      />
      <OnboardingPoint
        badge={<Icon name="check-decagram" color={colors.accent} />}
        message="Needed to play. You can plan your sessions without one."
        tint={colors.accent}
        title="An Apple Music subscription"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 18, paddingHorizontal: 13 },
  heading: { gap: 4 },
});
