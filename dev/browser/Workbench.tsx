import { useSyncExternalStore, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../src/components/AppText';
import { colors } from '../../src/constants/theme';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { PreviewPanel } from '../preview/components/PreviewPanel';
import { pickBrowserFile } from './pickBrowserFile';
import { PHONE_PAGE_QUERY, PREVIEW_READY_EVENT } from './previewWindow';

const SCREEN_SIZE = { width: 393, height: 852 };
const SCREEN_RADIUS = 55;
const BEZEL_WIDTH = 12;
const FRAME_WIDTH = SCREEN_SIZE.width + 2 * BEZEL_WIDTH;
const FRAME_HEIGHT = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;
const PAGE_MARGIN = 16;

function subscribeToPreview(onChange: () => void): () => void {
  window.addEventListener(PREVIEW_READY_EVENT, onChange);
  return () => window.removeEventListener(PREVIEW_READY_EVENT, onChange);
}

/** Shrinks to fit a short window. The app inside keeps its size in points. */
function PhoneFrame(): ReactElement {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, (height - 2 * PAGE_MARGIN) / FRAME_HEIGHT);
  return (
    <View style={{ height: FRAME_HEIGHT * scale, width: FRAME_WIDTH * scale }}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        <iframe
          title="iPhone"
          src={`/${PHONE_PAGE_QUERY}`}
          style={{ ...SCREEN_SIZE, border: 0, borderRadius: SCREEN_RADIUS }}
        />
      </View>
    </View>
  );
}

/** The page for a wide window: the phone, the watch and the controls. */
export function Workbench(): ReactElement {
  const preview = useSyncExternalStore(
    subscribeToPreview,
    () => window.splitbeatPreview,
  );
  return (
    <View style={styles.page}>
      <PhoneFrame />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" color={colors.accent}>
            Splitbeat
          </AppText>
          <AppText variant="secondary">
            Development preview. The music is simulated and silent. Cues are
            audible.
          </AppText>
        </View>
        {preview && (
          <ServicesContext value={preview.services}>
            <PreviewPanel preview={preview} pickFile={pickBrowserFile} />
          </ServicesContext>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    backgroundColor: '#0E0E10',
    flex: 1,
    flexDirection: 'row',
    gap: 40,
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  frame: {
    backgroundColor: colors.background,
    borderColor: '#48484C',
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    borderWidth: 3,
    boxShadow: '0 24px 80px rgba(0, 0, 0, 0.6)',
    height: FRAME_HEIGHT,
    padding: BEZEL_WIDTH - 3,
    transformOrigin: 'top left',
    width: FRAME_WIDTH,
  },
  panel: { alignSelf: 'stretch', maxWidth: 700 },
  content: {
    flexGrow: 1,
    gap: 14,
    justifyContent: 'center',
    paddingVertical: PAGE_MARGIN,
  },
  heading: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
  },
});
