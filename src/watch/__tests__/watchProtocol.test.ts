import fc from 'fast-check';

import {
  createTestSession,
  createTestTrack,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import phoneMessages from '../__fixtures__/phoneMessages.json';
import { encodeProfile } from '../models/watchProfile';
import {
  decodePhoneMessage,
  encodePhoneMessage,
  phoneMessageSchema,
  ProtocolVersionError,
} from '../models/watchProtocol';
import { hasRunChanged } from '../models/watchRun';
import { createSessionList } from '../models/watchSessionList';
import { startPhone } from './startPhone';

const MAX_MESSAGE_BYTES = 32_000;
const { snapshot } = phoneMessageSchema.parse(phoneMessages.playing);

test('encodes the message that the Swift tests decode', () => {
  expect(JSON.parse(encodePhoneMessage(snapshot, null))).toEqual(
    phoneMessages.playing,
  );
});

test.each(Object.entries(phoneMessages.malformed))(
  'rejects a phone message with %s',
  (_title, json) => {
    expect(() => decodePhoneMessage(json)).toThrow();
  },
);

test.each(Object.entries(phoneMessages.otherVersion))(
  'recognizes a phone message of %s',
  (_title, json) => {
    expect(() => decodePhoneMessage(json)).toThrow(ProtocolVersionError);
  },
);

test.each([
  [0, false],
  [1000, false],
  [1001, true],
  [-3_600_000, true],
])('a time drift of %i ms counts as a change: %s', (driftMs, expected) => {
  const previous = snapshot.run!;
  const next = { ...previous, elapsedMs: previous.elapsedMs + 5000 + driftMs };

  expect(hasRunChanged(previous, next, 5000)).toBe(expected);
});

test('a profile has a column for each effort, and a gap between wide bars', () => {
  const profile = encodeProfile([
    { effort: 'easy', durationSec: 120, intervalTimer: null },
    { effort: 'max', durationSec: 40, intervalTimer: null },
  ]);

  expect(profile).toBe(`${'e'.repeat(119)} ${'m'.repeat(39)} `);
});

test('a run and 200 sessions with long names fit into one message', async () => {
  const name = '🏃'.repeat(60);
  const tracks = [createTestTrack('A', { title: '🎻'.repeat(5000) })];
  const sessions = Array.from({ length: 200 }, (_, index) =>
    createTestSession(
      [
        {
          name,
          endRule: 'duration',
          endValue: 3600,
          isExact: true,
          intervalTimer: { workSec: 5, restSec: 5 },
        },
      ],
      { id: `${index}`.padStart(36, '0'), name },
    ),
  );
  const services = createTestServices({ catalog: { tracks, playlists: [] } });
  const { startRun, getPublishedSnapshot } = await startPhone({
    sessions,
    services,
  });

  await startRun();

  const json = services.watchBridge.publishedStates.at(-1) ?? '';
  const { sessions: listedSessions, omittedSessionCount } =
    getPublishedSnapshot();
  expect(Buffer.byteLength(json)).toBeLessThan(MAX_MESSAGE_BYTES);
  expect(listedSessions.length).toBeGreaterThan(35);
  expect(listedSessions.length + omittedSessionCount).toBe(200);
});

test('any names keep the message within its limit', async () => {
  const { modules } = await startPhone();
  const [summary] = modules.sessions.store.getState().summaries;
  const names = fc.array(
    fc.string({ unit: 'binary', maxLength: 60, size: 'max' }),
    {
      maxLength: 300,
      size: 'max',
    },
  );

  fc.assert(
    fc.property(names, sessionNames => {
      const list = createSessionList({
        summaries: sessionNames.map(name => ({ ...summary, name })),
        unreadableIds: [],
      });
      const json = encodePhoneMessage({ ...snapshot, ...list }, null);
      expect(Buffer.byteLength(json)).toBeLessThan(MAX_MESSAGE_BYTES);
    }),
    { seed: 1, numRuns: 20 },
  );
});
