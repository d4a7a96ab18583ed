import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { colors } from '../constants/theme';

interface NoteCardProps {
  icon: IconName;
  iconColor: string;
  title: string;
  text: string;
  /** Drawn below `text`. */
  children?: ReactNode;
}

/** A card with an icon, a title and a paragraph. */
export function NoteCard({
  icon,
  iconColor,
  title,
  text,
  children,
}: NoteCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={22} color={iconColor} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="callout" color={colors.secondaryTextOnTint}>
        {text}
      </AppText>
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
  content: { paddingTop: 6 },
});
