import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { colors, radii } from '../../constants/theme';

interface BadgeProps {
  color: string;
  fill: string;
  icon: IconName;
  label: string;
}

function Badge({ color, fill, icon, label }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface RunBadgesProps {
  isFailed: boolean;
  isReplay: boolean;
  isUnreadable?: boolean;
}

export function RunBadges({
  isFailed,
  isReplay,
  isUnreadable = false,
}: RunBadgesProps): ReactElement {
  return (
    <>
      {isReplay && (
        <Badge
          color={colors.text}
          fill={colors.control}
          icon="replay"
          label="Replay"
        />
      )}
      {isFailed && (
        <Badge
          color={colors.destructive}
          fill={colors.destructiveCard}
          icon="alert-circle"
          label="Failed"
        />
      )}
      {isUnreadable && (
        <Badge
          color={colors.warning}
          fill={colors.warningCard}
          icon="alert"
          label="Unreadable"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 3,
    paddingLeft: 6,
    paddingRight: 8,
    paddingVertical: 3,
  },
  label: { fontWeight: '600' },
});
