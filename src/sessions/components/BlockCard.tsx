import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { endRules } from '../../constants/endRules';
import { colors } from '../../constants/theme';
import { formatEnding } from '../models/blockLabels';
import type { Block } from '../models/session';

interface BlockCardProps {
  block: Pick<Block, 'name' | 'endRule' | 'endValue'>;
  /** Drawn below the heading, inside the card. */
  children?: ReactNode;
  /** A gray last line. */
  detail?: string;
  /** Replaces `detail`, and outlines the card. */
  invalidReason?: string | null;
  /** False when `detail` names the ending. */
  showsEnding?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Left out with large text. */
  trailing?: ReactNode;
}

/** A block's name and ending, on a card in the ending's color. */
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
  const { card, color, icon } = endRules[block.endRule];
  const isInvalid = invalidReason !== null;
  const note = invalidReason ?? detail;
  return (
    <Card
      color={card}
      style={[
        styles.card,
        { borderColor: isInvalid ? colors.destructive : card },
        style,
      ]}
    >
      <View style={styles.heading}>
        {!isLargeText && <Icon name={icon} size={30} color={color} />}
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
              color={
                isInvalid ? colors.destructive : colors.secondaryTextOnTint
              }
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
  card: { borderWidth: 1.5, gap: 12, padding: 15 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 13 },
  text: { flex: 1, gap: 1 },
});
