import type { ReactElement } from 'react';

import { BackButton } from '../../../components/BackButton';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { useOpenAppSettings } from '../../access/useOpenAppSettings';

/** The Library Picker without library access. iOS does not prompt again once `isDenied`. */
export function AccessRequired({
  isDenied,
}: {
  isDenied: boolean;
}): ReactElement {
  const { musicAccess } = useAppModules();
  const openAppSettings = useOpenAppSettings();
  return (
    <Screen leading={<BackButton icon="close" label="Close" />} title="Library">
      <EmptyState
        action={
          isDenied
            ? { label: 'Open Settings', onPress: openAppSettings }
            : {
                label: 'Allow library access',
                onPress: musicAccess.requestAuthorization,
              }
        }
        icon="music-note-off"
        illustration="covers"
        message="Turn on Media & Apple Music to pick from your songs and playlists."
        tint={colors.warning}
        title="Library access is off"
      />
    </Screen>
  );
}
