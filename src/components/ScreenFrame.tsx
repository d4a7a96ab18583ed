import { LinearGradient } from 'expo-linear-gradient';
import {
  createContext,
  use,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { usePanelBottomInset } from './FloatingPanel';
import { HeaderBar } from './HeaderBar';
import { ToastSlot } from './Toast';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useToastClearance } from './useToastClearance';

const COLLAPSE_OFFSET = 36;
/** Below it the footer is opaque, so no text shows between its panels. */
const MAX_FADE_HEIGHT = 40;
/** The fade starts above the footer, which sets a panel off from a card behind it. */
const FADE_OVERHANG = spacing.cardInset;
const MAX_LARGE_TITLE_LENGTH = 32;
const transparentBackground = applyOpacity(colors.background, 0);

/** The navigator provides the mini player, which this layer cannot import. */
export const MiniPlayerContext = createContext<ReactNode>(null);

export interface ScreenFrameProps {
  /** Drawn behind the whole screen. */
  background?: ReactNode;
  /** Floats above the bottom edge, usually in a `FloatingPanel`. */
  footer?: ReactNode;
  /** Scrolls with the content, and then moves into the header bar. */
  largeTitle?: string;
  /** Drawn instead of the text of `largeTitle`, for an editable title. */
  largeTitleContent?: ReactNode;
  /** Defaults to a back button. Null leaves it out. */
  leading?: ReactNode;
  /** Stays below the header bar while the content scrolls. */
  pinnedContent?: ReactNode;
  /** The text in the header bar. */
  title?: string;
  trailing?: ReactNode;
}

interface ScrollLayout {
  scrollProps: Pick<
    ScrollViewProps,
    | 'indicatorStyle'
    | 'keyboardDismissMode'
    | 'keyboardShouldPersistTaps'
    | 'onContentSizeChange'
    | 'onScroll'
    | 'scrollEventThrottle'
  >;
  contentInsets: { paddingBottom: number; paddingHorizontal: number };
  titleElement: ReactNode;
}

/** A long title is set smaller, so that it leaves room for the content. */
function getTitleVariant(title: string): 'largeTitle' | 'title' {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';
}

/** The header, footer and keyboard handling of `Screen` and `ListScreen`. */
export function ScreenFrame({
  background,
  footer,
  largeTitle,
  largeTitleContent,
  leading = <BackButton />,
  pinnedContent,
  renderScrollView,
  scrollToOffset,
  title,
  trailing,
}: ScreenFrameProps & {
  renderScrollView: (layout: ScrollLayout) => ReactNode;
  scrollToOffset: (offset: number) => void;
}): ReactElement {
  const miniPlayer = use(MiniPlayerContext);
  const insets = useSafeAreaInsets();
  const panelBottomInset = usePanelBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(panelBottomInset);
  const hasHeaderBar = Boolean(leading ?? trailing ?? title ?? largeTitle);
  // Above the keyboard the footer is docked, so it cannot cover the focused field.
  const coveredHeight = isKeyboardVisible
    ? 0
    : Math.max(footerHeight, insets.bottom);
  const paddingBottom = coveredHeight + spacing.cardInset;
  const { setToastHeight, updateMetrics } = useToastClearance(
    paddingBottom,
    scrollToOffset,
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background}
      {hasHeaderBar ? (
        <HeaderBar
          collapsedTitle={isScrolled ? largeTitle : undefined}
          leading={leading}
          title={title}
          trailing={trailing}
        />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {pinnedContent && <View style={styles.pinned}>{pinnedContent}</View>}
      <View
        onLayout={({ nativeEvent }) =>
          updateMetrics({ viewportHeight: nativeEvent.layout.height })
        }
        style={styles.body}
      >
        {renderScrollView({
          scrollProps: {
            indicatorStyle: 'white',
            keyboardDismissMode: 'on-drag',
            keyboardShouldPersistTaps: 'handled',
            onContentSizeChange: (_, height) =>
              updateMetrics({ rowsHeight: height - paddingBottom }),
            onScroll({ nativeEvent }) {
              const offset = nativeEvent.contentOffset.y;
              updateMetrics({ offset });
              setIsScrolled(offset > COLLAPSE_OFFSET);
            },
            scrollEventThrottle: 16,
          },
          contentInsets: {
            paddingBottom,
            paddingHorizontal: spacing.cardInset,
          },
          titleElement: largeTitle !== undefined && (
            <View style={styles.largeTitle}>
              {largeTitleContent ?? (
                <AppText role="heading" variant={getTitleVariant(largeTitle)}>
                  {largeTitle}
                </AppText>
              )}
            </View>
          ),
        })}
        {isScrolled && !background && (
          <LinearGradient
            colors={[colors.background, transparentBackground]}
            style={styles.topFade}
          />
        )}
        <View
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
          style={[
            styles.footer,
            !isKeyboardVisible && styles.floatingFooter,
            { paddingBottom: isKeyboardVisible ? 6 : panelBottomInset },
          ]}
        >
          <LinearGradient
            colors={[transparentBackground, colors.background]}
            locations={[
              0,
              Math.min(0.8, MAX_FADE_HEIGHT / (footerHeight + FADE_OVERHANG)),
            ]}
            style={styles.bottomFade}
          />
          <ToastSlot onHeightChange={setToastHeight} />
          {!isKeyboardVisible && miniPlayer}
          {footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  body: { flex: 1 },
  pinned: {
    gap: spacing.cardGap,
    paddingBottom: 4,
    paddingHorizontal: spacing.cardInset,
    paddingTop: 4,
  },
  largeTitle: {
    paddingBottom: 4,
    paddingHorizontal: spacing.textInset - spacing.cardInset,
  },
  topFade: {
    height: 16,
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  bottomFade: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    top: -FADE_OVERHANG,
  },
  footer: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.cardInset,
    pointerEvents: 'box-none',
  },
  floatingFooter: { bottom: 0, left: 0, position: 'absolute', right: 0 },
});
