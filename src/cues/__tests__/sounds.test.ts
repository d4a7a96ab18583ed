import {
  createManualBlock,
  createSongCountBlock,
} from '../../playback/__tests__/startTestRun';
import { createExactBlock, createTabataBlock } from './cueSessions';
import { startCuedRun } from './startCuedRun';

const hardAndRecover = [
  createExactBlock('Hard', 60),
  createExactBlock('Recover', 90, { effort: 'easy' }),
];

const isCue = (tone: string) => !tone.endsWith('tick');

describe('a cue', () => {
  test('is spoken at each block and at the end', async () => {
    const driver = await startCuedRun(hardAndRecover);

    await driver.advanceTo(160);

    expect(driver.getSpokenTexts()).toEqual([
      'Hard, 1 minute',
      'Recover, 1 minute 30 seconds',
      'Session complete',
    ]);
  });

  test('has different tones for work, rest and the end', async () => {
    const driver = await startCuedRun([createTabataBlock(2)]);

    await driver.advanceTo(70);

    expect(driver.getTones().filter(isCue)).toEqual([
      '0 work',
      '20 rest',
      '30 work',
      '50 rest',
      '60 end',
    ]);
  });

  test('has no speech in Tone mode', async () => {
    const driver = await startCuedRun([createSongCountBlock('A', 1)], {
      session: { cueMode: 'tone' },
    });

    await driver.advanceTo(250);

    expect([driver.getTones(), driver.getSpokenTexts()]).toEqual([
      ['0 work', '240 end'],
      [],
    ]);
  });

  test('makes no sound in Off mode', async () => {
    const driver = await startCuedRun(hardAndRecover, {
      session: { cueMode: 'off' },
    });

    await driver.advanceTo(160);

    expect(driver.getTones()).toEqual([]);
  });

  test('follows Next block at once, although the player is slow', async () => {
    const driver = await startCuedRun([
      createManualBlock('A'),
      ...hardAndRecover,
    ]);
    await driver.advanceTo(10);
    driver.music.configure({ responseDelayMs: 2500 });

    await driver.sendCommand('nextBlock');

    expect(driver.getSpokenTexts().at(-1)).toBe('Hard, 1 minute');
  });

  test('names the time left after Undo', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(38);
    await driver.sendCommand('nextBlock');
    await driver.advanceClock(4);

    await driver.sendCommand('undo');
    await driver.advanceClock(1);

    expect(driver.getSpokenTexts().at(-1)).toBe(
      'Back to Hard, 22 seconds left',
    );
  });

  test('names the time left at Resume after a termination', async () => {
    const driver = await startCuedRun([createTabataBlock(2)]);
    await driver.advanceTo(22);
    await driver.sendCommand('pause');
    await driver.relaunch();

    await driver.sendCommand('play');
    await driver.advanceClock(1);

    expect(driver.getSpokenTexts().at(-1)).toBe(
      'Back to Tabata, rest, 8 seconds left',
    );
  });

  test('is repeated when its block starts afresh', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(30);

    await driver.sendCommand('jumpToBlock', { blockIndex: 0 });
    await driver.advanceClock(1);

    expect(driver.getSpokenTexts()).toEqual([
      'Hard, 1 minute',
      'Hard, 1 minute',
    ]);
  });

  test('is not repeated after a pause', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(1);

    await driver.sendCommand('pause');
    await driver.sendCommand('play');
    await driver.advanceClock(5);

    expect(driver.getTones()).toEqual(['0 work']);
  });

  test('is replaced by a newer one', async () => {
    const driver = await startCuedRun(hardAndRecover);

    await driver.sendCommand('nextBlock');
    await driver.advanceClock(5);

    expect(driver.getSpokenTexts()).toEqual(['Recover, 1 minute 30 seconds']);
  });

  test('logs its delay', async () => {
    const driver = await startCuedRun([createTabataBlock(2)]);

    await driver.advanceTo(25);

    expect((await driver.getLoggedContexts('Cue played')).at(-1)).toEqual({
      text: 'Rest, 10 seconds',
      delayMs: expect.closeTo(0, -2),
      isForeground: true,
    });
  });
});

describe('the cue at the end', () => {
  test('is left out if the run is ended before its last block', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(10);

    await driver.sendCommand('end');
    await driver.advanceClock(5);

    expect(driver.getTones()).toEqual(['0 work']);
  });

  test('comes once in a session that keeps playing', async () => {
    const driver = await startCuedRun([createSongCountBlock('A', 1)], {
      session: { continuesAfterEnd: true },
    });
    await driver.advanceTo(300);

    await driver.sendCommand('end');
    await driver.advanceClock(5);

    expect(driver.getTones()).toEqual(['0 work', '240 end']);
  });

  test('holds a background task, because the music has stopped', async () => {
    const driver = await startCuedRun([createSongCountBlock('A', 1)]);

    await driver.advanceTo(241);

    const { backgroundTaskNames } = driver.music.nativeModule;
    expect([...backgroundTaskNames.values()]).toEqual(['Cue']);
  });
});

describe('three ticks', () => {
  test('precede an exact ending', async () => {
    const driver = await startCuedRun(hardAndRecover);

    await driver.advanceTo(65);

    expect(driver.getTones().slice(1)).toEqual([
      '57 tick',
      '58 tick',
      '59 tick',
      '60 rest',
    ]);
  });

  test('start again after an added minute', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(57.5);

    await driver.sendCommand('addMinute');
    await driver.advanceTo(125);

    expect(driver.getTones().map(tone => tone.split(' ')[1])).toEqual([
      'work',
      ...Array(4).fill('tick'),
      'rest',
    ]);
  });

  test('stop during a pause', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(57.5);

    await driver.sendCommand('pause');
    await driver.advanceTo(100);

    expect(driver.getTones()).toEqual(['0 work', '57 tick']);
  });
});

describe('the music', () => {
  test('stays lowered from the first tick through the fade to the end of the cue', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(50);
    const setDucked = jest.spyOn(driver.services.audioSession, 'setDucked');

    await driver.advanceTo(70);

    expect(setDucked.mock.calls).toEqual([[true], [false]]);
  });

  test.each([
    ['speech fails', 'speech', 'speakText', () => Promise.reject(new Error())],
    ['speech never ends', 'speech', 'speakText', () => new Promise(() => {})],
    ['a tone never ends', 'tones', 'playTone', () => new Promise(() => {})],
  ])('is restored if %s', async (_, service, method, implementation) => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(10);
    jest
      .spyOn(driver.services[service], method)
      .mockImplementation(implementation);

    await driver.sendCommand('nextBlock');
    await driver.advanceClock(10);

    expect(driver.services.audioSession.isDucked).toBe(false);
    expect(await driver.getLoggedContexts('Cue failed')).toHaveLength(1);
  });

  test('is restored at once if the run is ended during a cue', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(0.6);

    await driver.sendCommand('end');

    expect(driver.services.audioSession.isDucked).toBe(false);
  });
});
