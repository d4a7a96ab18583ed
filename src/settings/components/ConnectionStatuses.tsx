import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from '../../library/access/useOpenAppSettings';
import { useOpenMusicApp } from '../../library/access/useOpenMusicApp';
import {
  describeSubscription,
  describeWatch,
} from '../models/connectionStatus';
import { StatusTile, toneColors, type StatusTileProps } from './StatusTile';

/** The live subscription and watch status, and what to do about each. */
export function ConnectionStatuses(): ReactElement {
  const { musicAccess, services, toasts } = useAppModules();
  const { authorization, subscription } = useStore(musicAccess.store);
  const watchStatus = useSyncExternalStore(
    services.watchBridge.subscribeToStatus,
    services.watchBridge.getStatus,
  );

  async function checkSubscription(): Promise<void> {
    await musicAccess.refreshStatus();
    const state = musicAccess.store.getState();
    if (
      state.authorization !== 'authorized' ||
      state.subscription !== 'unknown'
    )
      return;
    toasts.showToast({
      kind: 'info',
      text: 'Still no answer. Check your connection.',
    });
  }

  const remedyActions = {
    openAppSettings: useOpenAppSettings(),
    openMusicApp: useOpenMusicApp(),
    checkSubscription,
    requestAuthorization: musicAccess.requestAuthorization,
  };

  const tiles: StatusTileProps[] = [
    {
      icon: 'music',
      label: 'Subscription',
      status: describeSubscription(authorization, subscription),
    },
    { icon: 'watch', label: 'Watch', status: describeWatch(watchStatus) },
  ];
  const remedyRows = tiles.flatMap(
    ({ icon, label, status: { remedy, tone } }) =>
      remedy ? (
        <ListRow
          key={label}
          detail={remedy.detail}
          icon={icon}
          iconColor={toneColors[tone].color}
          label={remedy.title}
          onPress={remedy.action && remedyActions[remedy.action]}
        />
      ) : (
        []
      ),
  );

  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(tile => (
          <StatusTile key={tile.label} {...tile} />
        ))}
      </View>
      {remedyRows.length > 0 && <ListGroup>{remedyRows}</ListGroup>}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.cardGap },
});
