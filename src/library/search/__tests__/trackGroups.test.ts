import { runToCompletion } from '../../../utils/timeSlices';
import type { SearchableTrack } from '../indexData';
import { createSearchIndex } from '../searchIndex';
import {
  buildGroupIndexes,
  findTopGroups,
  type TrackGroup,
} from '../trackGroups';
import { createTracks, type TrackNames } from './testTracks';

const describeGroup = ({
  artist,
  title,
  tracks,
}: TrackGroup<SearchableTrack>) =>
  `${title}${artist && ` by ${artist}`}: ${tracks.map(track => track.title).join()}`;

function listGroups(kind: 'artists' | 'albums', names: TrackNames[]): string[] {
  const indexes = runToCompletion(buildGroupIndexes(createTracks(names)));
  return indexes[kind].searchTracks('', 0, 50).tracks.map(describeGroup);
}

function listTopGroups(names: TrackNames[], query: string): string[] {
  const tracks = createTracks(names);
  const { variants } = createSearchIndex(tracks).searchTracks(query, 0, 50);
  const indexes = runToCompletion(buildGroupIndexes(tracks));
  return findTopGroups(indexes, variants ?? []).map(describeGroup);
}

describe('artists', () => {
  test.each([
    'JULIA  SERRA ',
    'Júlia Serra feat. Okto',
    'Júlia Serra (ft. Okto)',
  ])('counts "%s" as the same artist', artist => {
    expect(
      listGroups('artists', [
        ['1', 'Júlia Serra'],
        ['2', artist],
      ]),
    ).toEqual(['Júlia Serra: 1,2']);
  });

  test('keeps a duo apart from its first member', () => {
    expect(
      listGroups('artists', [
        ['1', 'Cass & Io'],
        ['2', 'Cass'],
      ]),
    ).toEqual(['Cass: 2', 'Cass & Io: 1']);
  });

  test('lists no artist without a name', () => {
    expect(listGroups('artists', [['1', ' ']])).toEqual([]);
  });
});

describe('albums', () => {
  test('keeps albums of one name by two artists apart', () => {
    expect(
      listGroups('albums', [
        ['1', 'Halden', 'Hits'],
        ['2', 'Okto', 'Hits'],
      ]),
    ).toEqual(['Hits by Halden: 1', 'Hits by Okto: 2']);
  });

  test('keeps a track with a guest on its album', () => {
    expect(
      listGroups('albums', [
        ['1', 'Halden & Okto', 'Tide'],
        ['2', 'Halden', 'Tide'],
      ]),
    ).toEqual(['Tide by Halden: 1,2']);
  });

  test('keeps a compilation together', () => {
    const names = [...'ABCD'].map((id): TrackNames => [id, id, 'Run 2026']);

    expect(listGroups('albums', names)).toEqual([
      'Run 2026 by Various artists: A,B,C,D',
    ]);
  });
});

describe('findTopGroups', () => {
  const names: TrackNames[] = [
    ['Anchor', 'Halden', 'Harbor'],
    ['Rerun', 'Okto', 'Signals'],
  ];

  test.each(['hald', 'hadlen'])(
    'finds the artist and then their albums for %s',
    query => {
      expect(listTopGroups(names, query)).toEqual([
        'Halden: Anchor',
        'Harbor by Halden: Anchor',
      ]);
    },
  );

  test('finds no group for a query that names a title', () => {
    expect(listTopGroups(names, 'anchor halden')).toEqual([]);
  });
});
