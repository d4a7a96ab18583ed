import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { efforts } from '../../constants/efforts';
import { endRules } from '../../constants/endRules';
import { colors } from '../../constants/theme';
import { formatEnding } from '../models/blockLabels';
import type { Block, Ending } from '../models/session';

const invalidColors = { card: colors.card, color: colors.secondaryText };

interface BlockCardProps {
  block: Ending & Pick<Block, 'name' | 'effort'>;
  /** Drawn below the heading, inside the card. */
  children?: ReactNode;
  /** A gray last line. */
  detail?: string;
  /** Replaces `detail`. */
  invalidReason?: string | null;
  /** False when `detail` names the ending. */
  showsEnding?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Left out with large text. */
  trailing?: ReactNode;
}

/** A block's name and ending, on a card in its effort's color. An invalid block is neutral. */
export function BlockCard({
  block,
  children,
  detail,
  invalidReason = null,
  showsEnding = true,
  style,
  trailing,
}: BlockCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isInvalid = invalidReason !== null;
  const { card, color } = isInvalid ? invalidColors : efforts[block.effort];
  const icon = isInvalid ? 'alert-outline' : endRules[block.endRule].icon;
  const note = invalidReason ?? detail;
  return (
    <Card color={card} style={[styles.card, style]}>
      <View style={styles.heading}>
        {!isLargeText && (
          <Icon
            name={icon}
            size={28}
            color={isInvalid ? colors.warning : color}
          />
        )}
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {block.name}
          </AppText>
          {showsEnding && (
            <AppText variant="label" color={color}>
              {formatEnding(block)}
            </AppText>
          )}
          {note !== undefined && (
            <AppText
              variant="secondary"
              color={isInvalid ? colors.warning : colors.secondaryTextOnTint}
              numberOfLines={isInvalid ? undefined : 2}
            >
              {note}
            </AppText>
          )}
        </View>
        {!isLargeText && trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 15, paddingVertical: 13 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 13 },
  text: { flex: 1, gap: 1 },
});
