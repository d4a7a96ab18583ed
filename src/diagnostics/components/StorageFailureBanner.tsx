import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useAppModules } from '../../contexts/AppModulesContext';

export function StorageFailureBanner(): ReactElement | null {
  const { store } = useAppModules().diagnostics;
  const hasReadFailure = useStore(store, state => state.hasReadFailure);
  const hasWriteFailure = useStore(store, state => state.hasWriteFailure);

  if (hasWriteFailure) {
    return (
      <Banner
        icon="alert-outline"
        title="New events aren’t being saved"
        message="Export them before you close Splitbeat, and check that your iPhone has free space."
      />
    );
  }
  if (!hasReadFailure) return null;
  return (
    <Banner
      icon="alert-outline"
      title="Some events couldn’t be read"
      message="The timeline and its export show the rest."
    />
  );
}
