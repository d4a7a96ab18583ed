import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, sizes } from '../constants/theme';
import { AppText } from './AppText';

const TOP_PADDING = 4;

interface HeaderBarProps {
  /** Fades in and replaces `title`, after a large title has scrolled away. */
  collapsedTitle?: string;
  leading?: ReactNode;
  title?: string;
  trailing?: ReactNode;
}

function Title({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="headline"
      maxFontSizeMultiplier={1.3}
      numberOfLines={1}
      style={styles.titleText}
    >
      {text}
    </AppText>
  );
}

export function HeaderBar({
  collapsedTitle,
  leading,
  title,
  trailing,
}: HeaderBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  // Both sides take the width of the wider one, which centers the title.
  const [minWidth, setMinWidth] = useState<number>(sizes.iconButton);
  const measureSide = ({ nativeEvent }: LayoutChangeEvent): void => {
    const width = Math.round(nativeEvent.layout.width);
    if (width > minWidth) setMinWidth(width);
  };

  return (
    <View style={[styles.bar, { paddingTop: top + TOP_PADDING }]}>
      <View onLayout={measureSide} style={[styles.side, { minWidth }]}>
        {leading}
      </View>
      <View style={styles.title}>
        {collapsedTitle === undefined ? (
          title !== undefined && <Title text={title} />
        ) : (
          <Animated.View entering={FadeIn.duration(durationsMs.transition)}>
            <Title text={collapsedTitle} />
          </Animated.View>
        )}
      </View>
      <View
        onLayout={measureSide}
        style={[styles.side, styles.trailing, { minWidth }]}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingBottom: 6,
    paddingHorizontal: 16,
  },
  side: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  titleText: { textAlign: 'center' },
  trailing: { justifyContent: 'flex-end' },
});
