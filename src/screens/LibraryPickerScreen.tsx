import type { ReactElement } from 'react';

import { useStopAuditionOnLeave } from '../library/audition/useAudition';
import { AccessGate } from '../library/components/picker/AccessGate';
import { PlaylistPicker } from '../library/components/picker/PlaylistPicker';
import { TrackPicker } from '../library/components/picker/TrackPicker';
import { usePickerRequest } from '../library/hooks/usePickerRequest';

export function LibraryPickerScreen(): ReactElement {
  const request = usePickerRequest();
  useStopAuditionOnLeave();
  // `TrackPicker` has its own gate, so that its selection outlasts a loss of access.
  if (request.kind === 'tracks') return <TrackPicker request={request} />;
  return (
    <AccessGate>
      <PlaylistPicker request={request} />
    </AccessGate>
  );
}
