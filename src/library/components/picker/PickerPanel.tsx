import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { Icon } from '../../../components/Icon';
import { PressableSurface } from '../../../components/PressableSurface';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, sizes } from '../../../constants/theme';
import { AuditionBar } from '../../audition/AuditionBar';

interface PickerPanelProps {
  /** Null disables Done. */
  onDone: (() => unknown) | null;
  subtitle: string;
  title: string;
  notice?: string;
  onReview?: () => void;
}

/** The summary of the selection, with Done. */
export function PickerPanel({
  onDone,
  subtitle,
  title,
  notice,
  onReview,
}: PickerPanelProps): ReactElement {
  const isLargeText = useIsLargeText();
  const summary = (
    <>
      <View style={styles.titleLine}>
        <AppText
          variant="section"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {onReview && <Icon name="chevron-up" color={colors.accent} />}
      </View>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {subtitle}
      </AppText>
    </>
  );

  return (
    <FloatingPanel>
      <AuditionBar />
      {notice !== undefined && (
        <AlertText
          color={colors.warning}
          maxFontSizeMultiplier={1.3}
          style={styles.notice}
          text={notice}
        />
      )}
      <View style={styles.row}>
        {onReview ? (
          <PressableSurface
            aria-label={`Review selection, ${title}, ${subtitle}`}
            onPress={onReview}
            style={styles.summary}
          >
            {summary}
          </PressableSurface>
        ) : (
          <View accessible style={styles.summary}>
            {summary}
          </View>
        )}
        <Button
          isDisabled={onDone === null}
          label="Done"
          onPress={() => onDone?.()}
          style={!isLargeText && styles.done}
        />
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 10, paddingTop: 4 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  summary: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: 10,
  },
  titleLine: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  title: { flexShrink: 1 },
  done: { flex: 1 },
});
