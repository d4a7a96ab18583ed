import { efforts } from '../../../constants/efforts';
import { formatClock } from '../../../formatting/formatClock';
import { formatCount } from '../../../formatting/formatCount';
import {
  getPlaylistName,
  getTrackArtist,
  getTrackTitle,
  type LibraryLookup,
} from '../../../library/models/track';
import { formatEnding } from '../../models/blockLabels';
import { getBlockTracks } from '../../models/blockTracks';
import { estimateSession, formatEstimate } from '../../models/estimate';
import { findGroupOfBlock, isSkippedInLastRound } from '../../models/rounds';
import type { Block, Session } from '../../models/session';
import { resolveStartSettings } from '../../models/trackStart';

const MAX_LISTED_TRACK_COUNT = 10;

const indentLine = (line: string): string => `   ${line}`;

function listMusicLines(block: Block, lookup: LibraryLookup): string[] {
  const playlist =
    block.type === 'playlist' && lookup.getPlaylist(block.playlistId ?? '');
  if (playlist) {
    return [
      `Playlist “${getPlaylistName(playlist)}”${block.shuffle ? ', shuffled' : ''}`,
    ];
  }

  const tracks = getBlockTracks(block, lookup);
  const { startSecByTrackId } = resolveStartSettings(block, lookup);
  const lines = tracks.slice(0, MAX_LISTED_TRACK_COUNT).map((track, index) => {
    const marker = block.type === 'fixed' ? `${index + 1}.` : '•';
    const startSec = startSecByTrackId[track.id];
    const startText = startSec ? `, from ${formatClock(startSec)}` : '';
    return `${marker} ${getTrackTitle(track)} – ${getTrackArtist(track)}${startText}`;
  });
  const unlistedCount = tracks.length - lines.length;
  return [
    ...(block.type === 'pool' ? ['At random from:'] : []),
    ...lines,
    ...(unlistedCount > 0
      ? [`and ${formatCount(unlistedCount, 'more song')}`]
      : []),
  ];
}

function formatBlock(
  block: Block,
  { repeatGroups }: Session,
  lookup: LibraryLookup,
): string {
  const group = findGroupOfBlock(repeatGroups, block.id);
  const effortLabel = efforts[block.effort].label;
  const facts = [
    block.name,
    effortLabel !== block.name && effortLabel,
    formatEnding(block),
    group &&
      isSkippedInLastRound(group, block.id) &&
      'Skipped in the last round',
  ];
  const lines = [
    facts.filter(Boolean).join(' · '),
    ...listMusicLines(block, lookup).map(indentLine),
  ];
  if (!group) return ['', ...lines].join('\n');
  const heading =
    group.blockIds[0] === block.id
      ? ['', `${group.roundCount} rounds of:`]
      : [];
  return [...heading, ...lines.map(indentLine)].join('\n');
}

/** The plan for a message: each block once, with its ending and its music. */
export function formatPlanText(
  session: Session,
  lookup: LibraryLookup,
): string {
  return [
    `${session.name} (${formatEstimate(estimateSession(session, lookup))})`,
    ...session.blocks.map(block => formatBlock(block, session, lookup)),
    '',
    'Planned with Splitbeat',
  ].join('\n');
}
