import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';

interface WatchNoticeProps {
  header?: ReactNode;
  title: string;
  detail: string;
  /** The buttons. */
  children?: ReactNode;
}

export function WatchNotice({
  header,
  title,
  detail,
  children,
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
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6, padding: 16 },
  message: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 5,
    justifyContent: 'center',
    paddingBottom: 2,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
