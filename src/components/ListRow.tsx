import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { PressableSurface, type PressHandler } from './PressableSurface';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  label: string;
  /** A second line below `label`. */
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** Drawn instead of `icon`, such as artwork. */
  leading?: ReactNode;
  /** Makes the row a button with a chevron. Its name starts with `label`. */
  onPress?: PressHandler;
  trailing?: ReactNode;
  /** Gray text at the end of the row. */
  value?: string;
}

export function ListRow({
  label,
  detail,
  icon,
  iconColor = colors.accent,
  leading = icon && <Icon name={icon} color={iconColor} />,
  onPress,
  trailing,
  value,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueElement = value !== undefined && (
    <AppText
      variant="callout"
      color={colors.secondaryText}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <View style={styles.row}>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary">{detail}</AppText>
        )}
        {isLargeText && valueElement}
      </View>
      {!isLargeText && valueElement}
      {trailing}
      {onPress && (
        <Icon name="chevron-right" size={22} color={colors.disabledText} />
      )}
    </View>
  );
  if (!onPress) return content;
  return (
    <PressableSurface
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {content}
    </PressableSurface>
  );
}

/** A card of rows with a separator between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.cardPadding - 2, paddingVertical: 0 },
  separator: { backgroundColor: colors.separator, height: 1 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 56,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
