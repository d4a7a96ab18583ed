import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../constants/theme';
import { OnboardingPoint } from './OnboardingPoint';

const steps = [
  { title: 'Open Settings', message: 'It opens at the page for Splitbeat.' },
  {
    title: 'Turn on Media & Apple Music',
    message: 'If it’s locked, check Screen Time.',
  },
  { title: 'Come back here', message: 'Tap Retry if nothing changes.' },
];

/** How to allow library access after a denial, when iOS no longer prompts. */
export function AccessSteps(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon name="music-note-off" size={40} color={colors.textOnAccent} />
      </View>
      <View style={styles.heading}>
        <AppText role="heading" variant="largeTitle">
          Library access is off
        </AppText>
        <AppText color={colors.secondaryTextOnTint}>
          Splitbeat needs it to play your music.
        </AppText>
      </View>
      {steps.map((step, index) => (
        <OnboardingPoint
          key={step.title}
          {...step}
          badge={
            <AppText
              variant="section"
              color={colors.warning}
              maxFontSizeMultiplier={1.4}
            >
              {index + 1}
            </AppText>
          }
          tint={colors.warning}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: 18,
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingTop: 12,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.warning,
    borderCurve: 'continuous',
    borderRadius: radii.card,
    height: 80,
    justifyContent: 'center',
    width: 80,
  },
  heading: { gap: 6, marginBottom: 6 },
});
