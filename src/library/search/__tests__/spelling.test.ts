import { findTitles, type TrackNames } from './testTracks';

const tracks: TrackNames[] = [
  ['Bohemian Rhapsody', 'Queen'],
  ['Letter from Home', 'Halden'],
  ['Form and Void', 'Okto'],
  ['Группа крови', 'Кино'],
];

test.each([
  ['a missing letter', 'bohmian'],
  ['an extra letter', 'bohemmian'],
  ['a wrong letter', 'bohenian'],
  ['a wrong first letter', 'vohemian'],
  ['two swapped letters', 'bohemain'],
  ['an error in an incomplete word', 'bhoem'],
  ['a missing space', 'queen bohemianrhap'],
  ['an error in each word', 'rapsody qeuen'],
])('tolerates %s', (_description, query) => {
  expect(findTitles(tracks, query)).toEqual(['Bohemian Rhapsody']);
});

test('tolerates an error in a word of three letters', () => {
  expect(findTitles(tracks, 'nad void')).toEqual(['Form and Void']);
});

test('tolerates an error in another alphabet', () => {
  expect(findTitles(tracks, 'група')).toEqual(['Группа крови']);
});

test('tolerates an error that spells another word of the library', () => {
  expect(findTitles(tracks, 'letter form')).toEqual(['Letter from Home']);
});

test.each([
  ['led zeplin', 'Led Zeppelin'],
  ['brittany spears', 'Britney Spears'],
  ['bohemien rapsodie', 'Bohemian Rhapsody'],
])('finds a name by its phonetic spelling: %s', (query, title) => {
  expect(findTitles([title, 'Brittany Coast'], query)).toEqual([title]);
});

test('matches a phonetic spelling only with a whole word', () => {
  expect(findTitles(['Battlestar'], 'beatles')).toEqual([]);
});

test('does not tolerate two wrong consonants in one word', () => {
  expect(findTitles(tracks, 'bokenian')).toEqual([]);
});

test('corrects no word when the query has an exact match', () => {
  expect(findTitles(tracks, 'form')).toEqual(['Form and Void']);
});
