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

    expect(result).toBe('accepted');
    expect(snapshot.run).toMatchObject({ status: 'paused', isCounting: false });
    expect(services.music.getStatus()).toBe('paused');
  });

  test('play resumes a paused run', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'pause' });

    await sendCommand({ action: 'play' });

    expect(services.music.getStatus()).toBe('playing');
  });

  test('a second pause is not a toggle', async () => {
    const { sendCommand, services } = await startPhoneWithRun();
    await sendCommand({ action: 'pause' });

    await sendCommand({ action: 'pause' });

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

    expect(services.music.getCurrentTrack()?.id).toBe(expectedTrackId);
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
  test('W2: two finish commands for one block advance once', async () => {
    const { sendCommand, getRun, modules } = await startPhoneWithRun();

    await Promise.all([
      sendCommand({ action: 'finish', blockIndex: 0 }),
      sendCommand({ action: 'finish', blockIndex: 0 }),
    ]);

    expect(getRun()?.cursor.blockIndex).toBe(1);
    expect(await readWatchLog(modules)).toContain(
      'Watch command finish ignored: stale',
    );
  });

  test('a repeated commandId is executed once', async () => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand({ action: 'skip', commandId: 'repeated' });
    const { result } = await sendCommand({
      action: 'skip',
      commandId: 'repeated',
    });

    expect(result).toBe('accepted');
    expect(services.music.getPlayLog()).toHaveLength(2);
    expect(await readWatchLog(modules)).toContain(
      'Watch command skip ignored: duplicate',
    );
  });

  test('a command for another run is stale', async () => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand({ action: 'pause', runId: 'earlier-run' });

    expect(services.music.getStatus()).toBe('playing');
    expect(await readWatchLog(modules)).toEqual([
      'Watch command pause ignored: stale',
    ]);
  });

  test('a command for an ended run is stale', async () => {
    const { sendCommand, modules } = await startPhoneWithRun();
    await modules.playback.sendCommand({ action: 'end' });

    expect((await sendCommand({ action: 'play' })).result).toBe('stale');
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

  test.each([
    ['an empty string', ''],
    ['text that is not JSON', 'skip'],
    ['null', 'null'],
    ['a command without its fields', '{"version":1,"action":"skip"}'],
  ])('%s is malformed', async (_title, json) => {
    const { sendJson, modules } = await startPhoneWithRun();

    const { reply, snapshot } = await sendJson(json);

    expect(reply).toBeNull();
    expect(snapshot.run?.songTitle).toBe('Song A');
    expect(await readWatchLog(modules)).toEqual([
      'Watch message ignored: malformed',
    ]);
  });

  test.each([
    ['another version', { action: 'skip', version: 2 }],
    ['an unknown action', { action: 'toggle' }],
    ['a negative blockIndex', { action: 'skip', blockIndex: -1 }],
  ])('a command with %s is malformed', async (_title, fields) => {
    const { sendCommand, services, modules } = await startPhoneWithRun();

    await sendCommand(fields);

    expect(services.music.getCurrentTrack()?.id).toBe('A');
    expect(await readWatchLog(modules)).toEqual([
      'Watch message ignored: malformed',
    ]);
  });
});
