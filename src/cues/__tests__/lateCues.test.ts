import { createExactBlock, createTabataBlock } from './cueSessions';
import { startCuedRun } from './startCuedRun';

const hardAndRecover = [
  createExactBlock('Hard', 60),
  createExactBlock('Recover', 90, { effort: 'easy' }),
];

describe('after a suspension', () => {
  test('a cue that is more than 3 s late is dropped', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(10);

    await driver.suspendFor(54);
    await driver.advanceClock(5);

    expect(driver.getTones()).toEqual(['0 work']);
    expect(await driver.getLoggedContexts('Cue dropped')).toMatchObject([
      { delayMs: expect.closeTo(4000, -3) },
    ]);
  });

  test('a cue that is less than 3 s late is played', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(10);

    await driver.suspendFor(52);

    expect(driver.getTones()).toEqual(['0 work', '62 rest']);
  });

  test('the end is not announced', async () => {
    const driver = await startCuedRun(hardAndRecover);
    await driver.advanceTo(10);

    await driver.suspendFor(200);
    await driver.advanceClock(5);

    expect(driver.getRun().status).toBe('ended');
    expect(driver.getTones()).toEqual(['0 work']);
  });

  test('an interval that an unobserved pause put off is not announced', async () => {
    const driver = await startCuedRun([createTabataBlock(2)]);
    await driver.advanceTo(5);
    await driver.suspendApp();
    driver.music.pressSystemPause();
    await driver.advanceTo(21);

    await driver.unlockPhone();

    expect(driver.getTones()).toEqual(['0 work']);
  });

  test('the text of a tone that was playing is not spoken', async () => {
    const driver = await startCuedRun([createTabataBlock(2)]);
    await driver.advanceTo(20.2);

    await driver.suspendFor(5);
    await driver.advanceClock(1);

    expect(driver.getSpokenTexts()).not.toContain('Rest, 10 seconds');
  });
});
