import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';
import { Skeleton, SkeletonGroup } from '../components/Skeleton';
import { MusicAccessBanner } from '../library/access/MusicAccessBanner';
import type { ScreenProps } from '../contexts/routes';
import { SessionPreview } from '../playback/components/SessionPreview';
import { SessionLoader } from '../sessions/components/SessionLoader';
import { useLibrarySnapshot } from '../sessions/hooks/useLibrarySnapshot';
import { getBlockStatus } from '../sessions/models/blockStatus';
import type { Block } from '../sessions/models/session';

export function PreviewScreen({ route }: ScreenProps<'Preview'>): ReactElement {
  const library = useLibrarySnapshot();
  const isPending = (block: Block): boolean =>
    getBlockStatus(block, library).kind === 'pending';

  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session =>
        session.blocks.some(isPending) ? (
          <Screen title="Preview" largeTitle={session.name}>
            <MusicAccessBanner />
            <SkeletonGroup label="Loading your songs">
              <Skeleton height={114} />
              <Skeleton height={24} width={90} />
              <Skeleton height={74} />
              <Skeleton height={74} />
            </SkeletonGroup>
          </Screen>
        ) : (
          <SessionPreview lookup={library.lookup} session={session} />
        )
      }
    </SessionLoader>
  );
}
