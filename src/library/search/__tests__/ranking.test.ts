import fc from 'fast-check';

import { createSearchIndex } from '../searchIndex';
import { createTracks, findTitles, type TrackNames } from './testTracks';

test('lists every track by title for an empty query, with nameless ones last', () => {
  expect(
    findTitles(['', 'Zebra', 'éclair', '(Don’t) Go', 'Apple'], ' '),
  ).toEqual(['Apple', '(Don’t) Go', 'éclair', 'Zebra', '']);
});

test('ranks exact titles, then other title matches, then other fields', () => {
  const tracks: TrackNames[] = [
    ['Afternoon', 'Runaways'],
    ['Busy', 'Run Club'],
    ['Front Runner'],
    ['Long Run Home'],
    ['Runaway'],
    ['Run the Night'],
    ['Run'],
  ];

  expect(findTitles(tracks, 'run')).toEqual([
    'Run',
    'Run the Night',
    'Runaway',
    'Long Run Home',
    'Front Runner',
    'Busy',
    'Afternoon',
  ]);
});

test.each(['tide halden', 'halden tide'])(
  'ranks the exact title first for %s',
  query => {
    const tracks: TrackNames[] = [
      ['Anchor', 'Halden', 'Tide'],
      ['High Tide', 'Halden', 'Tide'],
      ['Tide', 'Halden', 'Tide'],
    ];

    expect(findTitles(tracks, query)[0]).toBe('Tide');
  },
);

test('ranks the corrected title first', () => {
  expect(findTitles(['All Yesterday', 'Yesterday'], 'yesterdya')).toEqual([
    'Yesterday',
    'All Yesterday',
  ]);
});

describe('an original and a cover whose album names the artist', () => {
  const tracks: TrackNames[] = [
    ['Night Watch', 'Aria Strings', 'Plays Halden by Four Cellos'],
    ['Night Watch (Live)', 'Halden', 'Tour'],
    ['Night Watch', 'Halden', 'Harbor'],
  ];

  test.each([
    'night watch halden',
    'night watch by halden',
    'halden night watch',
    'watch hald',
    'halden',
  ])('ranks the cover last for %s', query => {
    const result = createSearchIndex(createTracks(tracks)).searchTracks(
      query,
      0,
      50,
    );

    expect(result.tracks.map(track => track.album)).toEqual([
      'Harbor',
      'Tour',
      'Plays Halden by Four Cellos',
    ]);
  });
});

test('ranks a title with the connecting word above one without', () => {
  expect(findTitles(['A Wall', 'Off the Wall'], 'the wall')).toEqual([
    'Off the Wall',
    'A Wall',
  ]);
});

test.each(['', 'mix'])('orders numbers by value for the query "%s"', query => {
  expect(findTitles(['Mix 10', 'Mix A', 'Mix 02', 'Mix 1'], query)).toEqual([
    'Mix 1',
    'Mix 02',
    'Mix 10',
    'Mix A',
  ]);
});

test('lists any numbered titles in ascending order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), numbers => {
      const toTitle = (number: number) => `Op.${number}b`;
      const expectedTitles = numbers
        .toSorted((first, second) => first - second)
        .map(toTitle);

      expect(findTitles(numbers.map(toTitle), '')).toEqual(expectedTitles);
    }),
    { seed: 1 },
  );
});
