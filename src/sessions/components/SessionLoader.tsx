import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { colors } from '../../constants/theme';
import { useSession } from '../hooks/useSession';
import type { Session } from '../models/session';

const BLOCK_HEIGHT = 93;

interface SessionLoaderProps {
  children: (session: Session) => ReactElement;
  sessionId: string;
}

/** Renders `children` once the session is read, and a whole screen until then. */
export function SessionLoader({
  children,
  sessionId,
}: SessionLoaderProps): ReactElement {
  const { session, isLoading, reloadSession } = useSession(sessionId);
  if (session) return children(session);
  // Without the key, a `Screen` of `children` would reuse this scroll view,
  // and Reanimated does not attach a ref that arrives after the mount.
  return (
    <Screen key="placeholder">
      {isLoading ? (
        <SkeletonGroup label="Loading session">
          <Skeleton height={44} radius={12} width="60%" />
          <Skeleton height={BLOCK_HEIGHT} />
          <Skeleton height={BLOCK_HEIGHT} />
          <Skeleton height={BLOCK_HEIGHT} />
        </SkeletonGroup>
      ) : (
        <EmptyState
          action={{ label: 'Retry', icon: 'refresh', onPress: reloadSession }}
          icon="file-alert-outline"
          illustration="unreadableSession"
          message="Try again, or restore it from a backup in Settings."
          tint={colors.warning}
          title="This session can’t be read"
        />
      )}
    </Screen>
  );
}
