import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { PressHandler } from '../../../components/PressableSurface';

export function NoMatchingSessions({
  onClear,
}: {
  onClear: PressHandler;
}): ReactElement {
  return (
    <EmptyState
      action={{ label: 'Show all sessions', onPress: onClear }}
      icon="magnify"
      illustration="noMatchingSessions"
      message="Check the spelling, or try a part of the name."
      title="No matching sessions"
    />
  );
}
