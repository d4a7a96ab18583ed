import { createTestTrack } from '../../../../../dev/testing/testData';
import { inferObservation } from '../inferObservation';

/** Five entries, A to E, of 100 s each. */
const entries = [...'ABCDE'].map(key => ({
  key,
  track: createTestTrack(key, { durationSec: 100 }),
  startSec: 0,
  endSec: null,
}));

/** Reads a state such as `playing A 10`. The entry `none` is no entry, and `other` is a foreign track. */
function parseState(text: string) {
  const [status, key, positionSec] = text.split(' ');
  return { status, key, positionSec: Number(positionSec) };
}

function infer(
  before: string,
  elapsedSec: number,
  after: string,
  heldKeys = 'ABCDE',
  queuedEntries = entries,
) {
  const [previous, current] = [before, after].map(parseState);
  const queue = {
    entries: queuedEntries,
    submittedEntries: queuedEntries,
    settledLastEntry: null,
    currentEntry: queuedEntries.find(({ key }) => key === previous.key),
    isPlaying: previous.status === 'playing',
    positionSec: previous.positionSec,
    observedAtMs: 0,
  };
  // In `heldKeys`, `?` is a foreign track.
  const alignedEntries = [...heldKeys].map(
    key => queuedEntries.find(entry => entry.key === key) ?? null,
  );
  const currentIndex = heldKeys.indexOf(
    current.key === 'other' ? '?' : current.key,
  );
  const { passedEntries, snapshot } = inferObservation(queue, {
    ...current,
    alignedEntries,
    alignedEntry: alignedEntries[currentIndex] ?? null,
    currentIndex: currentIndex < 0 ? null : currentIndex,
    currentEntry: currentIndex < 0 ? null : { title: current.key },
    elapsedSec,
  });
  return [
    ...passedEntries.map(
      ({ key, cause, addedSec }) => `${key} ${cause} +${addedSec}`,
    ),
    snapshot.kind === 'atEntry'
      ? `at ${snapshot.key} +${snapshot.addedSec}`
      : snapshot.kind,
  ].join(', ');
}

describe('while the app is awake', () => {
  // prettier-ignore
  test.each([
    // rule, state before, state 1 s later, result, entries that the player holds
    ['progress adds the position’s advance', 'playing A 10', 'playing A 11', 'at A +1', 'ABCDE'],
    ['a pause adds nothing', 'paused A 10', 'paused A 10', 'at A +0', 'ABCDE'],
    ['an interruption is a pause', 'playing A 10', 'interrupted A 10.5', 'at A +0.5', 'ABCDE'],
    ['a seek adds only the clock’s time', 'playing A 10', 'playing A 80', 'at A +1', 'ABCDE'],
    ['a restart adds only the clock’s time', 'playing B 50', 'playing B 0.5', 'at B +1', 'ABCDE'],
    ['an entry left at its end is completed', 'playing A 99.5', 'playing B 0.5', 'A completed +0.5, at B +0.5', 'ABCDE'],
    ['an entry left earlier is skipped', 'playing A 10', 'playing B 0.5', 'A skipped +0.5, at B +0.5', 'ABCDE'],
    ['two quick presses skip two entries', 'playing A 10', 'playing C 0', 'A skipped +1, B skipped +0, at C +0', 'ABCDE'],
    ['an entry that vanished is unplayable', 'playing A 99', 'playing C 0', 'A completed +1, B unplayable +0, at C +0', 'ACDE'],
    ['previous passes only the current entry', 'playing C 1', 'playing B 0', 'C skipped +1, at B +0', 'ABCDE'],
    ['a rewind from the last entry is the end', 'playing E 99', 'paused A 0', 'E completed +1, queueEnded', 'ABCDE'],
    ['a stop on the last entry is the end', 'playing E 99', 'stopped E 0', 'E completed +1, queueEnded', 'ABCDE'],
    ['no entry after the last one is the end', 'playing E 99', 'stopped none 0', 'E completed +1, queueEnded', 'ABCDE'],
    ['an appended track is the end', 'playing E 99', 'playing other 0', 'E completed +1, queueEnded', 'ABCDE?'],
    ['next on the paused last entry is the end', 'paused E 10', 'paused A 0', 'E skipped +0, queueEnded', 'ABCDE'],
    ['unplayable last entries end the queue', 'playing C 99', 'paused A 0', 'C completed +1, D unplayable +0, E unplayable +0, queueEnded', 'ABC'],
    ['previous while paused is not the end', 'paused B 1', 'paused A 0', 'B skipped +0, at A +0', 'ABCDE'],
    ['a restart while paused is not the end', 'paused A 60', 'paused A 0', 'at A +0', 'ABCDE'],
    ['a rewind from the middle is unknown', 'playing C 10', 'paused A 0', 'unknown', 'ABCDE'],
    ['a stop in the middle is a stop', 'playing B 10', 'stopped B 10', 'stopped', 'ABCDE'],
    ['a lost queue is a stop', 'playing E 10', 'stopped none 0', 'stopped', ''],
    ['a foreign track is an external change', 'playing B 10', 'playing other 0', 'externalChange', '?'],
  ])('%s', (_rule, before, after, expectedResult, heldKeys) => {
    expect(infer(before, 1, after, heldKeys)).toBe(expectedResult);
  });
});

describe('after a suspension', () => {
  const ALL_PLAYED =
    'A estimated +90, B estimated +100, C estimated +100, D estimated +100, E estimated +100, queueEnded';

  // prettier-ignore
  test.each([
    // rule, state before, seconds later, state then, result, entries that the player holds
    ['earlier entries played in full', 'playing A 10', 220, 'playing C 30', 'A estimated +90, B estimated +100, at C +30', 'ABCDE'],
    ['spare time was a pause', 'playing A 10', 900, 'paused B 30', 'A estimated +90, at B +30', 'ABCDE'],
    ['lacking time comes from the latest entry', 'playing A 10', 150, 'playing C 30', 'A estimated +90, B estimated +30, at C +30', 'ABCDE'],
    ['more lacking time comes from the one before', 'playing A 10', 50, 'playing C 30', 'A estimated +19, B estimated +1, at C +30', 'ABCDE'],
    ['a clock that was set back limits nothing', 'playing A 10', Infinity, 'playing B 30', 'A estimated +90, at B +30', 'ABCDE'],
    ['a stopped player still shows its entry', 'playing A 10', 900, 'stopped B 30', 'A estimated +90, at B +30', 'ABCDE'],
    ['a vanished entry took no time', 'playing A 10', 120, 'playing C 30', 'A estimated +90, B unplayable +0, at C +30', 'ACDE'],
    ['a rewind with time to finish is the end', 'playing A 10', 600, 'paused A 0', ALL_PLAYED, 'ABCDE'],
    ['no entry is the end', 'playing A 10', 600, 'stopped none 0', ALL_PLAYED, 'ABCDE'],
    ['a stop on the last entry is the end, also after a pause', 'paused A 10', 600, 'stopped E 0', ALL_PLAYED, 'ABCDE'],
    ['a rewind near the end is the end, however soon', 'playing D 90', 10, 'paused A 0', 'D estimated +9, E estimated +1, queueEnded', 'ABCDE'],
    ['a rewind soon after the start is unknown', 'playing A 10', 60, 'paused A 0', 'unknown', 'ABCDE'],
    ['a rewind of a paused player is unknown', 'paused A 60', 3600, 'paused A 0', 'unknown', 'ABCDE'],
    ['a rewind of a player paused near the end is unknown', 'paused D 60', 3600, 'paused A 0', 'unknown', 'ABCDE'],
    ['an earlier entry with time to finish is unknown', 'playing D 10', 400, 'playing B 30', 'unknown', 'ABCDE'],
    ['an earlier entry without time to finish is previous', 'playing C 10', 60, 'playing B 30', 'C estimated +30, at B +30', 'ABCDE'],
    ['the first entry, playing over 10 minutes late, is unknown', 'playing A 10', 700, 'playing A 30', 'unknown', 'ABCDE'],
    ['the first entry, playing less late, was paused', 'playing A 10', 400, 'playing A 30', 'at A +20', 'ABCDE'],
    ['the first entry, paused further on, was paused', 'playing A 10', 3600, 'paused A 30', 'at A +20', 'ABCDE'],
    ['a player that stayed paused at the start is there', 'paused A 0', 3600, 'paused A 0', 'at A +0', 'ABCDE'],
    ['a foreign track is unknown', 'playing A 10', 600, 'playing other 20', 'unknown', '?'],
    ['a lost queue is unknown', 'playing A 10', 600, 'stopped none 0', 'unknown', ''],
  ])('%s', (_rule, before, elapsedSec, after, expectedResult, heldKeys) => {
    expect(infer(before, elapsedSec, after, heldKeys)).toBe(expectedResult);
  });

  // prettier-ignore
  test.each([
    ['honors both positions', 75, 'A estimated +40, B estimated +30, at C +5'],
    ['ignores the start position', 95, 'A estimated +40, B estimated +50, at C +5'],
    ['ignores the end position', 175, 'A estimated +90, B estimated +80, at C +5'],
    ['ignores both', 195, 'A estimated +90, B estimated +100, at C +5'],
  ])('the clock shows a player that %s', (_rule, elapsedSec, expectedResult) => {
    const [first, second, ...otherEntries] = entries;
    const cutEntries = [{ ...first, endSec: 50 }, { ...second, startSec: 20, endSec: 50 }, ...otherEntries];

    expect(infer('playing A 10', elapsedSec, 'playing C 5', 'ABCDE', cutEntries)).toBe(expectedResult);
  });
});
