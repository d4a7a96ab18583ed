import {
  createTestSession,
  createTestTrack,
  TEST_START_MS,
} from '../../../../dev/testing/testData';
import { formatPlanText } from '../models/planText';
import { serializeSessionFile } from '../models/serializeSessionFile';
import { createFileName } from '../models/sessionFile';
import {
  createLookup,
  senderFileText,
  senderLookup,
  senderSession,
} from './testPlans';

const manyTracks = Array.from({ length: 600 }, (_, index) =>
  createTestTrack(String(index)),
);
const manyTrackIds = manyTracks.map(({ id }) => id);
const largeLookup = createLookup({
  tracks: manyTracks,
  playlists: [{ id: 'long', name: 'Long', trackIds: manyTrackIds }],
});

describe('the file', () => {
  test('has no id of the phone', () => {
    expect(senderFileText).not.toContain('sender-');
  });

  test('has no id that a block kept from an earlier type', () => {
    const session = createTestSession([
      {
        trackIds: ['sender-A'],
        playlistId: 'sender-calm',
        startSecByTrackId: { 'sender-B': 9 },
      },
      { type: 'playlist', playlistId: 'sender-calm', trackIds: ['sender-C'] },
    ]);

    expect(serializeSessionFile(session, senderLookup)).not.toContain(
      'sender-',
    );
  });

  test('has no date and no pin', () => {
    expect(senderFileText).not.toMatch(new RegExp(`${TEST_START_MS}|isPinned`));
  });

  test('describes a track by title, artist, album and duration', () => {
    expect(JSON.parse(senderFileText).tracks[0]).toEqual({
      id: 'track-1',
      title: 'Song B',
      artist: 'Artist B',
      album: 'Album B',
      durationSec: 240,
    });
  });

  test('has the first 500 tracks of a playlist', () => {
    const session = createTestSession([
      { type: 'playlist', playlistId: 'long' },
    ]);

    const { tracks } = JSON.parse(serializeSessionFile(session, largeLookup));

    expect(tracks).toHaveLength(500);
  });

  test.each([
    ['Côte 8', 'Côte 8.splitbeat'],
    ['../5k: hills?', '5k hills.splitbeat'],
    ['🏃', 'Session.splitbeat'],
  ])('of the session %p is named %p', (sessionName, expectedName) => {
    expect(createFileName(sessionName)).toBe(expectedName);
  });
});

describe('the text', () => {
  test('lists each block once, with its rounds and its music', () => {
    expect(formatPlanText(senderSession, senderLookup))
      .toBe(`Track Night (≈ 22 min)

Warm-up · Easy · 2 songs
   1. Song B – Artist B
   2. Song A – Artist A, from 0:48
   3. Song B – Artist B

3 rounds of:
   Sprints · Max · 8 × 0:20/0:10
      At random from:
      • Song C – Artist C
      • Song D – Artist D
   Recover · Easy · 1:30 · Skipped in the last round
      Playlist “Calm”

Planned with Splitbeat`);
  });

  test('counts the tracks after the tenth of a block', () => {
    const session = createTestSession([
      { trackIds: manyTrackIds.slice(0, 38) },
    ]);

    expect(formatPlanText(session, largeLookup)).toContain(
      '10. Song 9 – Artist 9\n   and 28 more songs',
    );
  });
});
