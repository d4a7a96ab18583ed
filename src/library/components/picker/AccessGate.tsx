import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { BackButton } from '../../../components/BackButton';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { useOpenAppSettings } from '../../access/useOpenAppSettings';

interface AccessGateProps {
  children: ReactElement;
  /** Stays on screen without access, such as the tracks selected so far. */
  footer?: ReactNode;
}

/** Shows `children` with library access, and otherwise the way to allow it. */
export function AccessGate({
  children,
  footer,
}: AccessGateProps): ReactElement {
  const { musicAccess } = useAppModules();
  const openAppSettings = useOpenAppSettings();
  const authorization = useStore(
    musicAccess.store,
    state => state.authorization,
  );
  if (authorization === 'authorized') return children;

  // iOS does not prompt again after a refusal.
  const isDenied = authorization === 'denied';
  return (
    <Screen
      footer={footer}
      leading={<BackButton icon="close" label="Close" />}
      title="Library"
    >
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
