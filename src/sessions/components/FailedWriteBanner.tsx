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
      message="Free up storage, and retry before you quit."
      title="Changes not saved"
      tone="error"
    />
  );
}
