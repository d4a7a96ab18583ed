import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import type { PressHandler } from '../../../components/PressableSurface';
import { SectionTitle } from '../../../components/SectionTitle';
import {
  Skeleton,
  SkeletonGroup,
  SkeletonRow,
} from '../../../components/Skeleton';
import { colors } from '../../../constants/theme';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { useAccessAction } from '../../../library/access/useAccessAction';
import type { FileProblem } from '../models/fileProblems';

const CARD_HEIGHT = 112;

interface ImportPlaceholderProps {
  onPickFile: PressHandler;
  problem: FileProblem | null;
}

/** What Import shows until it has both a valid file and a library to match it with. */
export function ImportPlaceholder({
  onPickFile,
  problem,
}: ImportPlaceholderProps): ReactElement {
  const { library } = useAppModules();
  const hasSyncFailed = useStore(
    library.store,
    state => state.syncStatus === 'failed',
  );
  const accessAction = useAccessAction();

  if (problem) {
    return (
      <EmptyState
        {...problem}
        action={{ label: 'Choose another file', onPress: onPickFile }}
        icon="file-alert-outline"
        illustration="unreadablePlanFile"
        tint={colors.warning}
      />
    );
  }
  if (accessAction) {
    return (
      <EmptyState
        action={accessAction}
        icon="playlist-music"
        illustration="planWithoutAccess"
        message="Splitbeat needs access to your library to find this plan’s songs."
        title="Find the songs"
      />
    );
  }
  if (hasSyncFailed) {
    return (
      <EmptyState
        action={{
          label: 'Retry',
          icon: 'refresh',
          onPress: library.syncLibrary,
        }}
        icon="sync-alert"
        illustration="planWithoutLibrary"
        message="Splitbeat needs it to find this plan’s songs. Check your connection."
        tint={colors.warning}
        title="Couldn’t read your library"
      />
    );
  }
  return (
    <SkeletonGroup label="Finding the songs">
      <SectionTitle title="Finding the songs…" />
      <Skeleton height={CARD_HEIGHT} />
      <Skeleton height={CARD_HEIGHT} />
      <SkeletonRow />
      <SkeletonRow />
    </SkeletonGroup>
  );
}
