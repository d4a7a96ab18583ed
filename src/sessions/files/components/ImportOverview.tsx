import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors } from '../../../constants/theme';
import { formatCount, formatInteger } from '../../../formatting/formatCount';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { getPlaylistName } from '../../../library/models/track';
import { estimateSession, formatEstimate } from '../../models/estimate';
import { listPlannedSegments } from '../../models/sessionSummary';
import { validateBlock } from '../../models/validation';
import type { PlaylistMatch, SessionMatch } from '../models/matchSessionFile';

const PROFILE_HEIGHT = 44;

function PlanCard({ content }: Pick<SessionMatch, 'content'>): ReactElement {
  const lookup = useLibraryLookup();
  const blocksText = formatCount(content.blocks.length, 'block');
  const invalidBlockCount = content.blocks.filter(
    block => validateBlock(block, lookup) !== null,
  ).length;
  const segments = listPlannedSegments(content, lookup);
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="label" color={colors.accent}>
          {invalidBlockCount > 0
            ? blocksText
            : `${blocksText} · ${formatEstimate(estimateSession(content, lookup))}`}
        </AppText>
        <EffortProfile height={PROFILE_HEIGHT} segments={segments} />
      </Card>
      {invalidBlockCount > 0 && (
        <Banner
          icon="music-note-off"
          message="Pick your own after the import."
          title={`${formatCount(invalidBlockCount, 'block')} without music`}
        />
      )}
    </>
  );
}

function TrackMatchCard({
  matchedCount,
  totalCount,
}: {
  matchedCount: number;
  totalCount: number;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="section">
        {formatInteger(matchedCount)} of {formatCount(totalCount, 'song')} found
      </AppText>
      <ProgressBar fraction={matchedCount / totalCount} height={6} />
      <AppText variant="secondary">
        {matchedCount === totalCount
          ? 'Your library has them all.'
          : 'The others are left out. To keep them, add them in the Music app, then check again.'}
      </AppText>
    </Card>
  );
}

function renderPlaylistRow({
  filePlaylist,
  playlist,
}: PlaylistMatch): ReactElement {
  return (
    <ListRow
      detail={
        playlist
          ? `Plays your playlist of this name, ${formatCount(playlist.trackIds.length, 'song')}`
          : 'Not one of your playlists, so it plays the songs that were found'
      }
      icon={playlist ? 'playlist-check' : 'playlist-music'}
      iconColor={playlist ? colors.accent : colors.secondaryText}
      key={filePlaylist.id}
      label={getPlaylistName(filePlaylist)}
    />
  );
}

/** The plan of a file, and how much of its music the library has. */
export function ImportOverview({
  match,
}: {
  match: SessionMatch;
}): ReactElement {
  const { content, matchedTrackCount, missingTracks, playlistMatches } = match;
  const trackCount = matchedTrackCount + missingTracks.length;
  return (
    <>
      <PlanCard content={content} />
      {trackCount > 0 && (
        <TrackMatchCard
          matchedCount={matchedTrackCount}
          totalCount={trackCount}
        />
      )}
      {playlistMatches.length > 0 && (
        <ListGroup>{playlistMatches.map(renderPlaylistRow)}</ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
