import type { Playlist, Track } from '../../services/musicProvider';

export type PickerTab = 'songs' | 'playlists';
export type PickerItem = Track | Playlist;

export function isTrack(item: PickerItem): item is Track {
  return 'durationSec' in item;
}

/** `items`, followed by those of `additions` whose id is new. No item changes its index. */
export function appendNewItems<Item extends { id: string }>(
  items: readonly Item[],
  additions: readonly Item[],
): readonly Item[] {
  if (additions.length === 0) return items;
  const ids = new Set(items.map(item => item.id));
  const merged = [...items];
  for (const item of additions) {
    if (!ids.has(item.id)) merged.push(item);
    ids.add(item.id);
  }
  return merged;
}
