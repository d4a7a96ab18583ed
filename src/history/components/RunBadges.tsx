import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../constants/theme';

const badges = {
  replay: {
    color: colors.text,
    fill: colors.control,
    icon: 'replay',
    label: 'Replay',
  },
  failed: {
    color: colors.destructive,
    fill: colors.destructiveCard,
    icon: 'alert-circle',
    label: 'Failed',
  },
  unreadable: {
    color: colors.warning,
    fill: colors.warningCard,
    icon: 'alert',
    label: 'Unreadable',
  },
} as const;

function Badge({ kind }: { kind: keyof typeof badges }): ReactElement {
  const { color, fill, icon, label } = badges[kind];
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
      {isReplay && <Badge kind="replay" />}
      {isFailed && <Badge kind="failed" />}
      {isUnreadable && <Badge kind="unreadable" />}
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
