import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, sizes } from '../constants/theme';
import { AppText } from './AppText';

const TOP_PADDING = 4;
const BOTTOM_PADDING = 6;
/** Without the safe-area inset. */
export const HEADER_BAR_HEIGHT =
  TOP_PADDING + sizes.iconButton + BOTTOM_PADDING;

interface HeaderBarProps {
  leading?: ReactNode;
  title?: string;
  trailing?: ReactNode;
}

export function HeaderBar({
  leading,
  title,
  trailing,
}: HeaderBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + TOP_PADDING }]}>
      <View style={styles.side}>{leading}</View>
      {title !== undefined && (
        <Animated.View
          key={title}
          entering={FadeIn.duration(durationsMs.transition)}
          style={styles.title}
        >
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {title}
          </AppText>
        </Animated.View>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingBottom: BOTTOM_PADDING,
    paddingHorizontal: 16,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    minWidth: sizes.iconButton,
  },
  title: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end' },
});
