import { formatCount } from '../../formatting/formatCount';
import type { Playlist, Track } from '../../services/musicProvider';
import { selectDistinct } from '../../utils/selectDistinct';
import type { TrackGroup } from '../search/trackGroups';
import { getTrackArtist } from './track';

export const PAGE_SIZE = 50;

export type PickerSection = 'tracks' | 'artists' | 'albums' | 'playlists';
export type PickerGroup = TrackGroup<Track>;
export type PickerItem = Track | PickerGroup | Playlist;

export const nounsBySection: Record<PickerSection, string> = {
  tracks: 'song',
  artists: 'artist',
  albums: 'album',
  playlists: 'playlist',
};

export function isTrack(item: PickerItem): item is Track {
  return 'durationSec' in item;
}

export function isGroup(item: PickerItem): item is PickerGroup {
  return 'tracks' in item;
}

/** The label for screen readers. */
export function describeGroup(group: PickerGroup): string {
  const kindText =
    group.kind === 'album' ? `album by ${getTrackArtist(group)}` : 'artist';
  return `${group.title}, ${kindText}, ${formatCount(group.tracks.length, 'song')}`;
}

/** `items`, followed by those of `additions` whose id is new. No item changes its index. */
export function appendNewItems<Item extends { id: string }>(
  items: readonly Item[],
  additions: readonly Item[],
): readonly Item[] {
  if (additions.length === 0) return items;
  return selectDistinct([...items, ...additions], item => item.id);
}
