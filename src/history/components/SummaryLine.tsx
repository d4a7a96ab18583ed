import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';

interface SummaryLineProps {
  marker: ReactNode;
  title: string;
  /** Follows `title` in gray. */
  detail?: string;
  /** Spoken after `title`, for what `marker` shows. */
  markerLabel?: string;
  /** A time, or why there is none. */
  result?: string;
  /** The color of `result`. Without it, the line is dimmed. */
  color?: string;
  isHeading?: boolean;
}

/** A block, a repeat group or a round, with its time. */
export function SummaryLine({
  marker,
  title,
  detail,
  markerLabel,
  result,
  color,
  isHeading = false,
}: SummaryLineProps): ReactElement {
  const isLargeText = useIsLargeText();
  const variant = isHeading ? 'headline' : 'label';
  return (
    <View
      accessible
      role={isHeading ? 'heading' : undefined}
      aria-label={[title, markerLabel, detail, result]
        .filter(Boolean)
        .join(', ')}
      style={[styles.line, isHeading && styles.heading]}
    >
      <View style={styles.marker}>{marker}</View>
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <AppText
          variant={variant}
          color={color ? colors.text : colors.secondaryText}
          numberOfLines={isLargeText ? 3 : 2}
          style={styles.title}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary">{detail}</AppText>
        )}
      </View>
      <AppText
        variant={color ? variant : 'secondary'}
        color={color}
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.result}
      >
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 7,
  },
  heading: { paddingBottom: 5, paddingTop: 15 },
  marker: { alignItems: 'center', width: 20 },
  text: { flex: 1 },
  inlineText: {
    alignItems: 'baseline',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  title: { maxWidth: '100%' },
  result: { flexShrink: 0 },
});
