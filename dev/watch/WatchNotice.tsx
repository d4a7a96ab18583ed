import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { WatchButton } from './WatchButton';

interface WatchNoticeProps {
  header: ReactNode;
  title: string;
  detail: string;
  onDismiss?(): void;
}

export function WatchNotice({
  header,
  title,
  detail,
  onDismiss,
}: WatchNoticeProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
    >
      <View style={styles.message}>
        {header}
        <AppText role="heading" variant="label" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="secondary" style={styles.text}>
          {detail}
        </AppText>
      </View>
      {onDismiss && (
        <WatchButton label="Done" onPress={onDismiss}>
          <AppText variant="label">Done</AppText>
        </WatchButton>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, padding: 16 },
  message: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 5,
    justifyContent: 'center',
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
