import { readWatchLog, startPhone } from './startPhone';

async function startPhoneWithRun() {
  const phone = await startPhone();
  await phone.startRun();
  return phone;
}

describe('controls', () => {
  test('pause pauses the music and replies with the paused run', async () => {
    const { sendCommand, services } = await startPhoneWithRun();

    const { result, snapshot } = await sendCommand({ action: 'pause' });
    await services.clock.advanceBy(0);

    expect(result).toBe('accepted');
    expect(snapshot.run).toMatchObject({ status: 'paused', isCounting: false });
    expect(services.music.getStatus()).toBe('paused');
  });

  test('play resumes a paused run', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'pause' });

    await sendCommand({ action: 'play' });
    await services.clock.advanceBy(0);

    expect(services.music.getStatus()).toBe('playing');
  });

  test('a second pause is not a toggle', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'pause' });

    const { result } = await sendCommand({ action: 'pause' });

    expect(result).toBe('accepted');
    expect(services.music.getStatus()).toBe('paused');
  });

  test.each([
    ['skip', 'B'],
    ['nextBlock', 'C'],
    ['finish', 'C'],
  ])('%s works while the phone is locked', async (action, expectedTrackId) => {
    const { sendCommand, services } = await startPhoneWithRun();
    services.watchBridge.configure({ isPhoneLocked: true });
    services.lifecycle.setForeground(false);

    await sendCommand({ action });
    await services.clock.advanceBy(0);

    expect(services.music.getCurrentTrack()?.id).toBe(expectedTrackId);
  });

  test('undo returns to the block that Finish left', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'finish' });

    await sendCommand({ action: 'undo' });
    await services.clock.advanceBy(0);

    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test('the replies do not wait for a slow load', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    services.music.configure({ responseDelayMs: 20_000 });

    const replies = [
      await sendCommand({ action: 'nextBlock' }),
      await sendCommand({ action: 'pause' }),
    ];

    expect(replies.map(({ result }) => result)).toEqual([
      'accepted',
      'accepted',
    ]);
  });

  test('a state request waits at most 1 s for a slow load', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    services.music.configure({ responseDelayMs: 20_000 });
    await sendCommand({ action: 'nextBlock' });

    const reply = sendCommand({ action: 'requestState' });
    await services.clock.advanceBy(1000);

    expect((await reply).snapshot.run?.trackTitle).toBe('Song C');
  });

  test('logs the lock and foreground state of a command', async () => {
    const { sendCommand, services, modules } = await startPhoneWithRun();
    services.watchBridge.configure({ isPhoneLocked: true });
    services.lifecycle.setForeground(false);

    await sendCommand({ action: 'skip' });

    expect((await modules.diagnostics.readAllEvents()).at(-1)).toMatchObject({
      kind: 'watch',
      message: 'Watch command skip accepted',
      context: { isPhoneLocked: true, isForeground: false },
    });
  });
});

describe('ignored messages', () => {
  test('two finish commands for one block advance once', async () => {
    const { sendCommand, getRun, modules } = await startPhoneWithRun();

    await Promise.all([
      sendCommand({ action: 'finish', blockIndex: 0 }),
      sendCommand({ action: 'finish', blockIndex: 0 }),
    ]);

    expect(getRun()?.cursor.blockIndex).toBe(1);
    expect(await readWatchLog(modules)).toContain(
      'Watch command finish refused',
    );
  });

  test('a repeated commandId is executed once', async () => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand({ action: 'skip', commandId: 'repeated' });
    const { result } = await sendCommand({
      action: 'skip',
      commandId: 'repeated',
    });
    await services.clock.advanceBy(0);

    expect(result).toBe('accepted');
    expect(services.music.getPlayLog()).toHaveLength(2);
    expect(await readWatchLog(modules)).toContain(
      'Watch command skip ignored: duplicate',
    );
  });

  test('a command for another run is refused', async () => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand({ action: 'pause', runId: 'earlier-run' });

    expect(services.music.getStatus()).toBe('playing');
    expect(await readWatchLog(modules)).toEqual([
      'Watch command pause refused',
    ]);
  });

  test('a command for an ended run is refused', async () => {
    const { sendCommand, modules } = await startPhoneWithRun();
    await modules.playback.sendCommand({ action: 'end' });

    expect((await sendCommand({ action: 'play' })).result).toBe('refused');
  });

  test('a control that arrives after its expiry is not executed', async () => {
    const { sendCommand, services } = await startPhoneWithRun();

    const { result } = await sendCommand({
      action: 'skip',
      expiresAtMs: services.clock.getNowMs(),
    });

    expect(result).toBe('expired');
    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test('a control is expired after the clock was set back, because its age is unknown', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    const expiresAtMs = services.clock.getNowMs() + 5000;
    services.clock.shiftDateBy(-60_000);

    const { result } = await services.clock.advanceUntilSettled(
      sendCommand({ action: 'skip', expiresAtMs }),
    );

    expect(result).toBe('expired');
  });

  test('undo is refused after 10 s', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'finish' });
    await services.clock.advanceBy(10_000);

    const { refusal } = await sendCommand({ action: 'undo' });

    expect(refusal).toBe('It’s too late to undo that.');
  });

  test('nextBlock never ends the run', async () => {
    const { sendCommand, getRun, modules } = await startPhoneWithRun();
    await modules.playback.sendCommand({
      action: 'jumpToBlock',
      blockIndex: 2,
    });

    const { result } = await sendCommand({ action: 'nextBlock' });

    expect([result, getRun()?.status]).toEqual(['refused', 'playing']);
  });

  test.each([1, 3])(
    'a command of version %i is answered and not executed',
    async version => {
      const { sendCommand, services, modules } = await startPhoneWithRun();

      const { snapshot } = await sendCommand({ action: 'skip', version });

      expect(snapshot.run?.trackTitle).toBe('Song A');
      expect(services.music.getCurrentTrack()?.id).toBe('A');
      expect(await readWatchLog(modules)).toEqual([
        'Watch message ignored: another version',
      ]);
    },
  );

  test.each([
    ['an empty string', ''],
    ['text that is not JSON', 'skip'],
    ['null', 'null'],
    ['a command without its fields', '{"version":2,"action":"skip"}'],
  ])('%s is malformed', async (_title, json) => {
    const { sendJson, modules } = await startPhoneWithRun();

    const { reply, snapshot } = await sendJson(json);

    expect(reply).toBeNull();
    expect(snapshot.run?.trackTitle).toBe('Song A');
    expect(await readWatchLog(modules)).toEqual([
      'Watch message ignored: malformed',
    ]);
  });

  test.each([
    ['an unknown action', { action: 'toggle' }],
    ['a fractional blockIndex', { action: 'skip', blockIndex: 0.5 }],
  ])('a command with %s is malformed', async (_title, fields) => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand(fields);

    expect(services.music.getCurrentTrack()?.id).toBe('A');
    expect(await readWatchLog(modules)).toEqual([
      'Watch message ignored: malformed',
    ]);
  });
});
