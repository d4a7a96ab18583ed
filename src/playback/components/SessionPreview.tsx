import { useCallback, useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DeferredMount } from '../../components/DeferredMount';
import { EmptyState } from '../../components/EmptyState';
import { FloatingPanel } from '../../components/FloatingPanel';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import {
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
} from '../../components/Skeleton';
import { colors } from '../../constants/theme';
import { formatCount } from '../../formatting/formatCount';
import { MusicAccessBanner } from '../../library/access/MusicAccessBanner';
import { useLibrarySnapshot } from '../../sessions/hooks/useLibrarySnapshot';
import {
  getBlockStatus,
  type LibrarySnapshot,
} from '../../sessions/models/blockStatus';
import type { Session } from '../../sessions/models/session';
import { useEntryMenu } from '../hooks/useEntryMenu';
import { useRunDraft } from '../hooks/useRunDraft';
import { useStartRun } from '../hooks/useStartRun';
import { isRandomBlock } from '../models/planning/runPlan';
import {
  createPreviewItems,
  type TrackListItem,
} from '../models/trackListItems';
import { PreviewRow } from './trackList/PreviewRow';
import { PreviewTotals } from './trackList/PreviewTotals';

interface SessionPreviewProps {
  onEdit: () => void;
  session: Session;
}

/** Stands for the list until the tracks are drawn, or says why they cannot be. */
function PreviewPlaceholder({
  library,
  onEdit,
  session,
}: SessionPreviewProps & { library: LibrarySnapshot }): ReactElement {
  const [problem] = session.blocks.flatMap(block => {
    const status = getBlockStatus(block, library);
    return status.kind === 'invalid' ? [{ ...status, block }] : [];
  });
  return problem ? (
    <EmptyState
      action={{ label: 'Edit session', onPress: onEdit }}
      icon="alert-outline"
      illustration="invalidBlock"
      message={problem.reason}
      tint={colors.warning}
      title={`“${problem.block.name}” can’t play`}
    />
  ) : (
    <SkeletonGroup label="Loading your songs">
      <Skeleton height={126} />
      <SkeletonCard height={236} rowCount={3} />
      <SkeletonCard height={112} />
    </SkeletonGroup>
  );
}

function countUnavailableTracks(items: readonly TrackListItem[]): number {
  return new Set(
    items.flatMap(item =>
      item.type === 'track' && !item.isAvailable ? [item.entry.track.id] : [],
    ),
  ).size;
}

/** The blocks of `session` with their estimates, and the tracks that Start plays. */
export function SessionPreview(props: SessionPreviewProps): ReactElement {
  const { session } = props;
  const library = useLibrarySnapshot();
  const { draw, drawAgain, isLoading, isOutdated, swapTrack } = useRunDraft(
    session,
    library.lookup,
  );
  const { canRun, startDraft } = useStartRun();
  const draft = draw?.draft ?? null;
  const blockLabels = draw?.estimates.blockLabels;
  const showEntryMenu = useEntryMenu(draft, swapTrack);
  const items = useMemo(
    () => (draft ? createPreviewItems(draft) : []),
    [draft],
  );
  const unavailableCount = countUnavailableTracks(items);
  const renderItem = useCallback(
    ({ item }: { item: TrackListItem }) => (
      <PreviewRow
        blockLabels={blockLabels ?? []}
        item={item}
        onOpenMenu={showEntryMenu}
      />
    ),
    [blockLabels, showEntryMenu],
  );

  return (
    <DeferredMount isReady={!isLoading}>
      <ListScreen
        title="Preview"
        largeTitle={session.name}
        trailing={
          draft?.plan.blocks.some(isRandomBlock) && (
            <IconButton
              icon="shuffle-variant"
              label="Reshuffle"
              onPress={drawAgain}
            />
          )
        }
        header={
          <>
            <MusicAccessBanner />
            {isOutdated && (
              <Banner
                action={{ label: 'Update', onPress: drawAgain }}
                icon="sync"
                message="Start plays the songs below."
                title="Your library changed"
                tone="info"
              />
            )}
            {draw && <PreviewTotals estimates={draw.estimates} />}
            {unavailableCount > 0 && (
              <Banner
                icon="music-off"
                title={`${formatCount(unavailableCount, 'song')} unavailable`}
                message="Unavailable songs are skipped. Three in a row stop the run."
              />
            )}
          </>
        }
        list={{
          data: items,
          getItemType: item => item.type,
          keyExtractor: item => item.key,
          renderItem,
          ListEmptyComponent: (
            <PreviewPlaceholder {...props} library={library} />
          ),
        }}
        footer={
          <FloatingPanel>
            <Button
              icon="play"
              isDisabled={!canRun || draft === null}
              label="Start"
              onPress={() => (draft ? startDraft(draft) : undefined)}
            />
          </FloatingPanel>
        }
      />
    </DeferredMount>
  );
}
