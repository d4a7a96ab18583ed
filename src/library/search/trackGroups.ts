import { collapseWhitespace } from '../../formatting/collapseWhitespace';
import { runToCompletion, type SlicedTask } from '../../utils/timeSlices';
import { forEachInBatches } from './batches';
import { getTitleKey, type SearchableTrack } from './indexData';
import type { QueryVariant } from './matchQuery';
import { memoize } from './memoize';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { getNameKey } from './searchText';
import { sortIndexes } from './sorting';

const TRACK_BATCH_SIZE = 250;
const GROUP_BATCH_SIZE = 50;
const MIN_COMPILATION_ARTIST_COUNT = 4;
/** The most artists, and the most albums, that are listed above the tracks of a query. */
const TOP_MATCH_COUNT = 4;

const FEATURED_ARTISTS = /\s[([]?(?:feat|ft|featuring)\b.*/i;
const FURTHER_ARTISTS = /(?:,|\s&\s).*/;

/** An artist or an album. `title` is its name, and only an album has an `artist`. */
export interface TrackGroup<Item> extends SearchableTrack {
  kind: 'artist' | 'album';
  tracks: Item[];
}

export interface GroupIndexes<Item> {
  artists: SearchIndex<TrackGroup<Item>>;
  albums: SearchIndex<TrackGroup<Item>>;
}

interface NamedTracks<Item> {
  /** As the first of `tracks` spells it. */
  name: string;
  tracks: Item[];
}

/** Groups tracks by the name in one field, whatever its case, accents and spaces. */
function createGrouper<Item>(getName: (fieldText: string) => string): {
  groups: NamedTracks<Item>[];
  addTrack(fieldText: string, track: Item): void;
} {
  const groups: NamedTracks<Item>[] = [];
  const groupsByKey = new Map<string, NamedTracks<Item>>();
  // Most texts repeat, and are normalized only once.
  const getGroup = memoize((fieldText: string) => {
    const name = collapseWhitespace(getName(fieldText));
    const key = getNameKey(name);
    const group = groupsByKey.get(key) ?? { name, tracks: [] };
    if (group.tracks.length === 0) groups.push(group);
    groupsByKey.set(key, group);
    return group;
  });
  return {
    groups,
    addTrack: (fieldText, track) => getGroup(fieldText).tracks.push(track),
  };
}

const getMainArtist = (artist: string): string =>
  artist.replace(FEATURED_ARTISTS, '');

/** A track has no album artist, so albums of one name are told apart by their first artist. */
function splitByArtist<Item extends SearchableTrack>(
  tracks: Item[],
): NamedTracks<Item>[] {
  const firstArtist = tracks[0]?.artist ?? '';
  if (tracks.every(track => track.artist === firstArtist)) {
    return [{ name: firstArtist, tracks }];
  }
  const { groups, addTrack } = createGrouper<Item>(artist =>
    getMainArtist(artist).replace(FURTHER_ARTISTS, ''),
  );
  tracks.forEach(track => addTrack(track.artist, track));
  const isCompilation =
    groups.length >= MIN_COMPILATION_ARTIST_COUNT &&
    tracks.length < 2 * groups.length;
  if (isCompilation) return [{ name: 'Various artists', tracks }];
  // The shortest credit keeps the whole name of a duo, and leaves out a guest.
  return groups.map(group => ({
    ...group,
    name: group.tracks
      .map(track => track.artist)
      .reduce((shortest, artist) =>
        artist.length < shortest.length ? artist : shortest,
      ),
  }));
}

/** Tracks without an artist or an album are in no group of that kind. */
export function* buildGroupIndexes<Item extends SearchableTrack>(
  tracks: readonly Item[],
): SlicedTask<GroupIndexes<Item>> {
  const artistGrouper = createGrouper<Item>(getMainArtist);
  const albumGrouper = createGrouper<Item>(album => album);
  yield* forEachInBatches(tracks, TRACK_BATCH_SIZE, track => {
    artistGrouper.addTrack(track.artist, track);
    albumGrouper.addTrack(track.album, track);
  });

  const groupsByKind: Record<TrackGroup<Item>['kind'], TrackGroup<Item>[]> = {
    artist: [],
    album: [],
  };
  function addGroup(
    kind: TrackGroup<Item>['kind'],
    title: string,
    artist: string,
    groupTracks: Item[],
  ): void {
    if (title === '') return;
    const id = `${kind}/${title}/${artist}`;
    groupsByKind[kind].push({
      id,
      kind,
      title,
      artist,
      album: '',
      tracks: groupTracks,
    });
  }
  yield* forEachInBatches(artistGrouper.groups, TRACK_BATCH_SIZE, artist =>
    addGroup('artist', artist.name, '', artist.tracks),
  );
  yield* forEachInBatches(albumGrouper.groups, GROUP_BATCH_SIZE, album =>
    splitByArtist(album.tracks).forEach(part =>
      addGroup('album', album.name, part.name, part.tracks),
    ),
  );
  return {
    artists: yield* buildSearchIndex(groupsByKind.artist),
    albums: yield* buildSearchIndex(groupsByKind.album),
  };
}

/** The best artists and then the best albums for the `variants` of a track search. */
export function findTopGroups<Item>(
  { artists, albums }: GroupIndexes<Item>,
  variants: readonly QueryVariant[],
): TrackGroup<Item>[] {
  return [
    ...artists.searchVariants(variants, TOP_MATCH_COUNT),
    ...albums.searchVariants(variants, TOP_MATCH_COUNT),
  ];
}

/** The version of `group` in the given indexes, which can be newer than the index that found it. */
export function findCurrentGroup<Item>(
  { artists, albums }: GroupIndexes<Item>,
  group: TrackGroup<Item>,
): TrackGroup<Item> {
  const index = group.kind === 'artist' ? artists : albums;
  const { tracks: groups } = index.searchTracks(
    `${group.title} ${group.artist}`,
    0,
    Infinity,
  );
  return groups.find(({ id }) => id === group.id) ?? group;
}

/** An artist's tracks by title, and an album's in the order of the library. */
export function listGroupTracks<Item extends SearchableTrack>({
  kind,
  tracks,
}: TrackGroup<Item>): Item[] {
  if (kind === 'album') return tracks;
  const keys = tracks.map(track => getTitleKey(track.title));
  return runToCompletion(sortIndexes(keys)).flatMap(
    index => tracks[index] ?? [],
  );
}
