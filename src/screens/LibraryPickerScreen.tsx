import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppModules } from '../contexts/AppModulesContext';
import { AccessRequired } from '../library/components/picker/AccessRequired';
import { PlaylistPicker } from '../library/components/picker/PlaylistPicker';
import { SongPicker } from '../library/components/picker/SongPicker';
import { usePickerRequest } from '../library/hooks/usePickerRequest';

export function LibraryPickerScreen(): ReactElement {
  const { musicAccess } = useAppModules();
  const request = usePickerRequest();
  const authorization = useStore(
    musicAccess.store,
    state => state.authorization,
  );

  if (authorization !== 'authorized') {
    return <AccessRequired isDenied={authorization === 'denied'} />;
  }
  return request.kind === 'songs' ? (
    <SongPicker request={request} />
  ) : (
    <PlaylistPicker request={request} />
  );
}
