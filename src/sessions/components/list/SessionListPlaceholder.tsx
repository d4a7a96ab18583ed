import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import type { PressHandler } from '../../../components/PressableSurface';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { colors, radii } from '../../../constants/theme';
import type { SessionsState } from '../../models/sessionsState';

const CARD_HEIGHT = 182;

interface SessionListPlaceholderProps {
  onCreate: PressHandler;
  onRetry: PressHandler;
  status: SessionsState['status'];
}

/** What the list shows while it has no rows. */
export function SessionListPlaceholder({
  onCreate,
  onRetry,
  status,
}: SessionListPlaceholderProps): ReactElement {
  switch (status) {
    case 'loading':
      return (
        <SkeletonGroup label="Loading sessions">
          <Skeleton height={CARD_HEIGHT} radius={radii.sessionCard} />
          <Skeleton height={CARD_HEIGHT} radius={radii.sessionCard} />
        </SkeletonGroup>
      );
    case 'failed':
      return (
        <EmptyState
          action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
          icon="file-alert-outline"
          illustration="sessionsNotLoaded"
          message="Nothing was changed or deleted. Try again, or restart the app."
          tint={colors.warning}
          title="Couldn’t load your sessions"
        />
      );
    case 'loaded':
      return (
        <EmptyState
          action={{ label: 'Create', icon: 'plus', onPress: onCreate }}
          icon="playlist-music"
          illustration="noSessions"
          message="Line up a warm-up, a main set and a cool-down, each with its own music."
          title="No sessions yet"
        />
      );
  }
}
