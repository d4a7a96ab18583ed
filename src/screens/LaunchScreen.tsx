import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The `imageWidth` of the splash screen in app.config.ts. */
const MARK_SIZE = 160;

/** Continues the splash screen while the stored data loads. */
export function LaunchScreen(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Splitbeat"
      style={styles.screen}
    >
      <Image
        contentFit="contain"
        source={require('../../assets/splash.png')}
        style={styles.mark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  mark: { height: MARK_SIZE, width: MARK_SIZE },
});
