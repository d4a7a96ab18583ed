import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useAppModules } from '../../contexts/AppModulesContext';

export function FailedWriteBanner(): ReactElement | null {
  const { sessions } = useAppModules();
  const hasFailedWrite = useStore(
    sessions.store,
    state => state.hasFailedWrite,
  );
  if (!hasFailedWrite) return null;
  return (
    <Banner
      action={{ label: 'Retry', onPress: sessions.retryWrites }}
      icon="content-save-alert-outline"
      message="They’re kept while the app is open. Check that your iPhone has free space."
      title="Changes not saved"
      tone="error"
    />
  );
}
