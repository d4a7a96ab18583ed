import fc from 'fast-check';

import { createSeededRandom } from '../../../utils/seededRandom';
import type { SearchableTrack } from '../indexData';
import { isTextMatch } from '../matchQuery';
import { createSearchIndex } from '../searchIndex';
import { createTracks, findTitles, type TrackNames } from './testTracks';

/** Few distinct words, so that many prefixes are frequent enough to get a stored set. */
function createLargeLibrary(trackCount: number): SearchableTrack[] {
  const words = 'the then theme love low a and you night run'.split(' ');
  const random = createSeededRandom(1);
  const pickWord = () => words[Math.floor(random() ** 2 * words.length)];
  return createTracks(
    Array.from({ length: trackCount }, (_, index) => [
      `${pickWord()} ${pickWord()} ${index}`,
      pickWord(),
    ]),
  );
}

describe('matching', () => {
  const tracks: TrackNames[] = [
    ['Running Lights', 'The Low Tides', 'Harbor'],
    ['Rerun', 'Paper Kites', 'Harbor'],
  ];

  test('matches words by prefix, in any order, across fields', () => {
    expect(findTitles(tracks, 'harb tid run')).toEqual(['Running Lights']);
  });

  test('does not match from the middle of a word', () => {
    expect(findTitles(tracks, 'run')).toEqual(['Running Lights']);
  });

  test('requires every word', () => {
    expect(findTitles(tracks, 'running kites')).toEqual([]);
  });

  test.each(["can't", 'can’t', 'cant', 'can´t'])(
    'finds both styles of apostrophe for %s',
    query => {
      expect(
        findTitles(['Can’t Stop', "Can't Stop", 'Can Talk'], query),
      ).toEqual(['Can’t Stop', "Can't Stop"]);
    },
  );

  test.each([
    ['dvorak', 'Dvořák'],
    ['nothing', 'Nøthing'],
    ['strasse', 'Straße'],
    ['acdc', 'AC/DC'],
    ['ac dc', 'AC/DC'],
    ['kesha', 'Ke$ha'],
    ['ke$ha', 'Kesha'],
    ['pink', 'P!nk'],
    ['asap', 'A$AP'],
    ['suicideboys', '$uicideboy$'],
    ['go go', 'Go!Go!7188'],
    ["rock'n'roll", "Rock 'n' Roll"],
    ['rock n roll', 'Rock and Roll'],
    ['guns and roses', "Guns N' Roses"],
    ['the low tides', 'Low Tides'],
  ])('finds another spelling of a name: %s finds %s', (query, title) => {
    // The second track matches exactly, so typo tolerance cannot be the cause.
    expect(findTitles([title, `Also ${query}`], query)).toContain(title);
  });

  test.each([
    ['伝言', 'ルージュの伝言'],
    ['丽君', '邓丽君'],
    ['КИНО', 'Кино'],
  ])(
    'finds only the matching title in a non-Latin script: %s finds %s',
    (query, title) => {
      expect(findTitles([title, '言葉', '君丽'], query)).toEqual([title]);
    },
  );

  test.each([
    ['lodz', 'Łódź'],
    ['aeon', 'Æon'],
    ['kirmizi', 'Kırmızı'],
    ['istanbul', 'İstanbul'],
    ['beyonce', 'Beyonce\u0301'],
    ['BJÖRK', 'Bjork'],
    ['tokyo', 'ＴＯＫＹＯ'],
    ['ＴＯＫＹＯ', 'Tokyo'],
    ['ﾙｰｼﾞｭ', 'ルージュ'],
    ['るーじゅ', 'ルージュ'],
    ['の', 'ルージュの伝言'],
    ['言', 'ルージュの伝言'],
    ['รัก', 'ความรักของเรา'],
    ['love', '恋love物語'],
    ['οδος', 'ΟΔΌΣ'],
    ['ac/dc', 'ACDC'],
    ['jay-z', 'Jay Z'],
    ['rem', 'R.E.M.'],
    ['amour', "L'amour"],
    ['salt and pepper', 'Salt & Pepper'],
    ['salt & pepper', 'Salt and Pepper'],
    ['  hey   jude ', 'Hey\u00a0Jude'],
  ])(
    'normalizes letters, spaces and punctuation: %s finds %s',
    (query, title) => {
      expect(findTitles([title, `Also ${query}`], query)).toContain(title);
    },
  );

  test.each(['!!!', '÷', '+/-', '( )', '❤️'])(
    'finds the name %s, which has only symbols',
    title => {
      expect(findTitles([title, 'Help!', '?'], title)).toEqual([title]);
    },
  );

  test.each([
    'running lights by the low tides',
    'rerun the paper kites',
    'rerun feat. paper kites',
    'rerun by paper ktes',
    'rerun by',
  ])('ignores the connecting words of %s', query => {
    expect(findTitles(tracks, query)).toHaveLength(1);
  });

  test('matches a connecting word at the end of the query as a prefix', () => {
    expect(findTitles(['Love Theme', 'Love Me'], 'love the')).toEqual([
      'Love Theme',
    ]);
  });

  test('finds the tracks of both the split and the joined variant', () => {
    expect(findTitles(['ACDC', 'DC Ace', 'Ace'], 'ac/dc')).toEqual([
      'DC Ace',
      'ACDC',
    ]);
  });

  test('finds a track with an empty title by its artist', () => {
    expect(findTitles([['', 'Halden'], 'Other'], 'halden')).toEqual(['']);
  });

  test('finds nothing in an empty library', () => {
    expect(createSearchIndex([]).searchTracks('run', 0, 50)).toMatchObject({
      tracks: [],
      totalCount: 0,
    });
  });

  test('finds any track by its own title and artist', () => {
    const name = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(..."ab '’-/&.伝のßé") }),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(name, name, name)), names => {
        const library = createTracks(names);
        const index = createSearchIndex(library);
        for (const track of library) {
          const query = `${track.title} ${track.artist}`;
          expect(index.searchTracks(query, 0, 50).tracks).toContain(track);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('isTextMatch agrees with the index', () => {
    const text = fc.string({ unit: fc.constantFrom(..."abnt '$/伝") });
    fc.assert(
      fc.property(fc.array(text), text, (titles, query) => {
        const library = createTracks(titles);
        const { variants, tracks } = createSearchIndex(library).searchTracks(
          query,
          0,
          50,
        );
        fc.pre(variants !== null);

        const matches = library.filter(({ title }) =>
          isTextMatch(title, variants ?? []),
        );

        expect(new Set(matches)).toEqual(new Set(tracks));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a library of 21,502 tracks', () => {
  const tracks = createLargeLibrary(21_502);
  const index = createSearchIndex(tracks);

  const scanTrackIds = (query: string): string[] =>
    tracks
      .filter(({ title, artist }) =>
        query
          .split(' ')
          .every(word => ` ${title} ${artist}`.includes(` ${word}`)),
      )
      .map(track => track.id)
      .sort();

  test('returns each match on exactly one page', () => {
    const { totalCount } = index.searchTracks('the', 0, 50);
    const pagedIds: string[] = [];

    for (let offset = 0; offset < totalCount; offset += 50) {
      const page = index.searchTracks('the', offset, 50);
      pagedIds.push(...page.tracks.map(track => track.id));
    }

    expect(pagedIds.sort()).toEqual(scanTrackIds('the'));
  });

  test.each(['t', 'then', 'lo', 'a t', 'then love 1', '2150'])(
    'finds the same tracks for %s as a scan does',
    query => {
      const result = index.searchTracks(query, 0, tracks.length);

      expect(result.tracks.map(track => track.id).sort()).toEqual(
        scanTrackIds(query),
      );
      expect(result.totalCount).toBe(result.tracks.length);
    },
  );

  test('finds the tracks of every frequent correction of a word', () => {
    const { tracks: matches } = index.searchTracks('thex', 0, tracks.length);

    expect(matches.map(track => track.id).sort()).toEqual(scanTrackIds('the'));
  });
});
