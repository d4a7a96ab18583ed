import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../components/useIsOnline';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from './useOpenAppSettings';
import { useOpenMusicApp } from './useOpenMusicApp';

/** The most serious condition that limits playback, if there is one. */
export function MusicAccessBanner(): ReactElement | null {
  const { musicAccess } = useAppModules();
  const { authorization, subscription } = useStore(musicAccess.store);
  const isOnline = useIsOnline();
  const openAppSettings = useOpenAppSettings();
  const openMusicApp = useOpenMusicApp();

  if (authorization !== 'authorized') {
    return (
      <Banner
        action={
          authorization === 'denied'
            ? { label: 'Turn on', onPress: openAppSettings }
            : { label: 'Allow', onPress: musicAccess.requestAuthorization }
        }
        icon="music-note-off"
        message="You need it to pick songs and run a session."
        title="No library access"
      />
    );
  }
  if (subscription === 'inactive') {
    return (
      <Banner
        action={{ label: 'Open Music', onPress: openMusicApp }}
        icon="alert-decagram-outline"
        message="You need Apple Music to run a session."
        title="No subscription"
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message="Only downloaded songs will play."
        title="You’re offline"
      />
    );
  }
  return null;
}
