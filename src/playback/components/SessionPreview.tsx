import { useMemo, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FloatingPanel } from '../../components/FloatingPanel';
import { ListScreen } from '../../components/ListScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonGroup, SkeletonRow } from '../../components/Skeleton';
import { formatCount } from '../../formatting/formatCount';
import { MusicAccessBanner } from '../../library/access/MusicAccessBanner';
import type { LibraryLookup } from '../../library/models/track';
import type { Block, Session } from '../../sessions/models/session';
import { isSessionValid } from '../../sessions/models/validation';
import { usePlaylistRefresh } from '../hooks/usePlaylistRefresh';
import { useRunDraft } from '../hooks/useRunDraft';
import { useStartRun } from '../hooks/useStartRun';
import { BlockEstimateCard, SessionEstimateCard } from './PreviewCards';
import { isRandomBlock } from '../models/planning/runPlan';
import { createListItems, type SongListItem } from '../models/songListItems';
import { SongListRow } from './SongListRow';

type PreviewItem =
  | { type: 'block'; key: string; block: Block }
  | { type: 'songsTitle'; key: 'songsTitle' }
  | SongListItem;

interface SessionPreviewProps {
  lookup: LibraryLookup;
  session: Session;
}

/** The estimates of `session`, followed by the songs that Start will play. */
export function SessionPreview({
  lookup,
  session,
}: SessionPreviewProps): ReactElement {
  const isValid = isSessionValid(session, lookup);
  const { draft, reshuffleTracks } = useRunDraft(
    isValid ? session : null,
    lookup,
  );
  const { canRun, startDraft } = useStartRun();
  usePlaylistRefresh(session.blocks);
  const order = useMemo(() => {
    if (!draft) return null;
    const items = createListItems(draft, 0);
    return {
      items,
      canReshuffle: draft.plan.blocks.some(isRandomBlock),
      unavailableCount: items.filter(
        item => item.type === 'song' && !item.isAvailable,
      ).length,
    };
  }, [draft]);

  const items = useMemo(() => {
    const blockItems = session.blocks.map((block): PreviewItem => ({
      type: 'block',
      key: block.id,
      block,
    }));
    return order
      ? blockItems.concat(
          { type: 'songsTitle', key: 'songsTitle' },
          order.items,
        )
      : blockItems;
  }, [order, session.blocks]);

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if (item.type === 'block') {
      return <BlockEstimateCard block={item.block} lookup={lookup} />;
    }
    if (item.type !== 'songsTitle') return <SongListRow item={item} />;
    return (
      <SectionTitle
        title="Songs"
        trailing={
          order?.canReshuffle && (
            <Button
              icon="shuffle-variant"
              isCompact
              label="Reshuffle"
              onPress={reshuffleTracks}
              variant="tinted"
            />
          )
        }
      />
    );
  }

  return (
    <ListScreen
      title="Preview"
      largeTitle={session.name}
      header={
        <>
          <MusicAccessBanner />
          <SessionEstimateCard lookup={lookup} session={session} />
          {order !== null && order.unavailableCount > 0 && (
            <Banner
              icon="music-off"
              title={`${formatCount(order.unavailableCount, 'song')} unavailable`}
              message="Unavailable songs are skipped. Three in a row stop the run."
            />
          )}
          <SectionTitle title="Blocks" />
        </>
      }
      list={{
        data: items,
        getItemType: item => item.type,
        keyExtractor: item => item.key,
        renderItem,
        ListFooterComponent:
          isValid && order === null ? (
            <SkeletonGroup label="Choosing songs">
              <SkeletonRow />
              <SkeletonRow />
            </SkeletonGroup>
          ) : null,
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
  );
}
