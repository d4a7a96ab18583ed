import type { ReactElement } from 'react';

import type { ScreenProps } from '../contexts/routes';
import { SessionPreview } from '../playback/components/SessionPreview';
import { SessionLoader } from '../sessions/components/SessionLoader';

export function PreviewScreen({
  navigation,
  route,
}: ScreenProps<'Preview'>): ReactElement {
  const { sessionId } = route.params;
  return (
    <SessionLoader sessionId={sessionId}>
      {session => (
        <SessionPreview
          key={sessionId}
          onEdit={() => navigation.popTo('SessionEditor', { sessionId })}
          session={session}
        />
      )}
    </SessionLoader>
  );
}
