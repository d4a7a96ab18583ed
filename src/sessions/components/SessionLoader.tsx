import type { ReactElement } from 'react';

import { DeferredMount } from '../../components/DeferredMount';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import {
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
} from '../../components/Skeleton';
import { colors } from '../../constants/theme';
import { useSession } from '../hooks/useSession';
import type { Session } from '../models/session';

const BLOCK_HEIGHT = 93;

interface SessionLoaderProps {
  children: (session: Session) => ReactElement;
  sessionId: string;
}

function SessionPlaceholder({
  isLoading,
  onRetry,
}: {
  isLoading: boolean;
  onRetry: () => unknown;
}): ReactElement {
  return (
    <Screen>
      {isLoading ? (
        <SkeletonGroup label="Loading session">
          <Skeleton height={44} radius={12} width="60%" />
          <SkeletonCard height={BLOCK_HEIGHT} />
          <SkeletonCard height={BLOCK_HEIGHT} />
          <SkeletonCard height={BLOCK_HEIGHT} />
        </SkeletonGroup>
      ) : (
        <EmptyState
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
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

/** Renders `children` once the session is read, and a whole screen until then. */
export function SessionLoader({
  children,
  sessionId,
}: SessionLoaderProps): ReactElement {
  const { session, isLoading, reloadSession } = useSession(sessionId);
  return (
    <DeferredMount isReady={!isLoading}>
      {session ? (
        children(session)
      ) : (
        <SessionPlaceholder isLoading={isLoading} onRetry={reloadSession} />
      )}
    </DeferredMount>
  );
}
