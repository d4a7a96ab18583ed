import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeFileStore } from '../../../../dev/fakeFileStore';
import { fileProblems } from '../models/fileProblems';
import { parseSessionFile } from '../models/parseSessionFile';
import { readSessionFile } from '../readSessionFile';
import { senderFileText } from './testPlans';

const expectedResult = parseSessionFile(senderFileText);

/** Parses the sender's file with the value at each dotted path replaced. */
function parseChangedFile(valuesByPath: Record<string, unknown>) {
  const data = JSON.parse(senderFileText);
  for (const [valuePath, value] of Object.entries(valuesByPath)) {
    const keys = valuePath.split('.');
    const lastKey = keys.pop()!;
    keys.reduce((parent, key) => parent[key], data)[lastKey] = value;
  }
  return parseSessionFile(JSON.stringify(data));
}

test('a version 1 file opens whole', () => {
  const text = readFileSync(
    path.join(__dirname, '../__fixtures__/plan-v1.splitbeat'),
    'utf8',
  );

  expect(parseSessionFile(text)).toEqual({ file: expect.anything() });
  expect(parseSessionFile(text)).toEqual(expectedResult);
});

describe('gives the same result for', () => {
  const indentedText = JSON.stringify(JSON.parse(senderFileText), null, 2);

  test.each([
    ['a byte order mark', `\uFEFF${senderFileText}`],
    ['CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
    ['CR line ends', indentedText.replaceAll('\n', '\r')],
  ])('%s', (_, text) => {
    expect(parseSessionFile(text)).toEqual(expectedResult);
  });

  test.each([
    'note',
    'session.note',
    'session.blocks.0.note',
    'playlists.0.note',
    'tracks.0.note',
  ])('the unknown field %s', fieldPath => {
    expect(parseChangedFile({ [fieldPath]: 'text' })).toEqual(expectedResult);
  });

  test('spaces and control characters in a name', () => {
    expect(parseChangedFile({ 'session.name': ' Track  Night\n\0' })).toEqual(
      expectedResult,
    );
  });

  test('an interval timer that is not marked exact', () => {
    expect(parseChangedFile({ 'session.blocks.1.isExact': false })).toEqual(
      expectedResult,
    );
  });
});

test.each(['', 'Warm-up, 10 min', '{"tracks":[]}'])(
  '%p is not a plan',
  text => {
    expect(parseSessionFile(text)).toEqual({ problem: fileProblems.otherType });
  },
);

test.each(['schemaVersion', 'session.schemaVersion'])(
  'a higher %s asks for a newer app',
  versionPath => {
    expect(parseChangedFile({ [versionPath]: 99 })).toEqual({
      problem: fileProblems.newerVersion,
    });
  },
);

test.each([
  ['schemaVersion', 0],
  ['session.blocks', null],
  ['session.blocks.0.endRule', 'distance'],
  ['session.blocks.0.trackIds', ['track-99']],
  ['session.blocks.1.id', 'block-1'],
  ['session.blocks.2.playlistId', 'playlist-9'],
  ['playlists.0.trackIds', ['track-99']],
  ['tracks.0.durationSec', -1],
  ['tracks.1.id', 'track-1'],
])('a file with %s set to %p is damaged', (valuePath, value) => {
  expect(parseChangedFile({ [valuePath]: value })).toMatchObject({
    problem: { title: 'This file is damaged' },
  });
});

test('a damaged field is named', () => {
  expect(parseChangedFile({ 'session.blocks.0.effort': 'EASY' })).toMatchObject(
    {
      problem: { message: expect.stringContaining('“effort”') },
    },
  );
});

test.each([
  ['session.name', 'x'.repeat(61), /its name.*60 characters/],
  ['session.blocks', [], /its blocks.*at least one block/],
  ['session.blocks.0.name', ' ', /block 1.*Enter a name/],
  ['session.blocks.0.endValue', 201, /block 1.*1 to 200 songs/],
  [
    'session.blocks.0.trackIds',
    Array(501).fill('track-1'),
    /block 1.*500 songs/,
  ],
  [
    'session.blocks.0.startSecByTrackId',
    { 'track-1': -1 },
    /block 1.*before 0:00/,
  ],
  ['session.blocks.1.intervalTimer.workSec', 0, /block 2.*5 seconds/],
  ['session.blocks.2.endValue', 241 * 60, /block 3.*1 to 240 minutes/],
  ['session.repeatGroups.0.roundCount', 1e9, /2 to 30 rounds/],
  [
    'session.repeatGroups.0.blockIds',
    ['block-1', 'block-3'],
    /follow each other/,
  ],
  [
    'playlists.0.trackIds',
    Array(501).fill('track-1'),
    /its playlists.*500 songs/,
  ],
])(
  'a value of %s past its limit is named',
  (valuePath, value, expectedMessage) => {
    expect(parseChangedFile({ [valuePath]: value })).toMatchObject({
      problem: { message: expect.stringMatching(expectedMessage) },
    });
  },
);

test('a truncated file is damaged', () => {
  const lengthArbitrary = fc.integer({
    min: 30,
    max: senderFileText.length - 1,
  });

  fc.assert(
    fc.property(lengthArbitrary, length => {
      expect(parseSessionFile(senderFileText.slice(0, length))).toEqual({
        problem: fileProblems.damaged,
      });
    }),
    { seed: 1 },
  );
});

test('a file over 10 MB is refused without being read', async () => {
  const files = createFakeFileStore();
  const fileUri = await files.writeTextFile(
    'large',
    senderFileText.padEnd(10_000_001),
  );
  const readTextFile = jest.spyOn(files, 'readTextFile');

  expect(await readSessionFile(files, fileUri)).toEqual({
    problem: fileProblems.tooLarge,
  });
  expect(readTextFile).not.toHaveBeenCalled();
});
