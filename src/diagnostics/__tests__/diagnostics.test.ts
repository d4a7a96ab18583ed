import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import { createToasts } from '../../components/toastStore';
import { createRecordStorage } from '../../storage/recordStorage';
import { createDiagnostics, type Diagnostics } from '../diagnostics';
import { writeAllEvents } from '../repositories/diagnosticRepository';

function createTestDiagnostics(services: TestServices) {
  const storage = createRecordStorage(services.keyValueStore, 'test');
  return createDiagnostics({ services, storage, toasts: createToasts() });
}

async function launchDiagnostics(services: TestServices) {
  const diagnostics = createTestDiagnostics(services);
  await diagnostics.load();
  await diagnostics.readAllEvents();
  diagnostics.start();
  return diagnostics;
}

const waitForWrites = () => new Promise(resolve => setImmediate(resolve));

const createMessages = (count: number, firstNumber = 1) =>
  Array.from({ length: count }, (_, index) => `event ${firstNumber + index}`);

async function logMessages(diagnostics: Diagnostics, messages: string[]) {
  messages.forEach(message => diagnostics.logEvent('playback', message));
  await waitForWrites();
}

const readMessages = async (diagnostics: Diagnostics) =>
  (await diagnostics.readAllEvents()).map(event => event.message);

const getStoredText = (services: TestServices) =>
  [...services.keyValueStore.items.values()].join('');

describe('appending', () => {
  test('keeps the events in order across chunks and launches', async () => {
    const services = createTestServices();
    await logMessages(await launchDiagnostics(services), createMessages(120));
    services.clock.jumpBy(1000);

    await logMessages(await launchDiagnostics(services), ['event 121']);

    expect(await readMessages(await launchDiagnostics(services))).toEqual(
      createMessages(121),
    );
  });

  test('lists an event that was logged before load once', async () => {
    const diagnostics = createTestDiagnostics(createTestServices());
    await logMessages(diagnostics, ['early']);

    await diagnostics.load();

    expect(await readMessages(diagnostics)).toEqual(['early']);
  });

  test('writes no older event when the log is full', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    await logMessages(diagnostics, createMessages(5000));
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await logMessages(diagnostics, ['newest']);

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(JSON.parse(setItem.mock.calls[0][1]).data).toHaveLength(1);
  });

  test('logs an uncaught error with its stack', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    const error = new TypeError('run is undefined');

    services.uncaughtErrors.emit(error);

    expect(await diagnostics.readAllEvents()).toMatchObject([
      {
        kind: 'error',
        context: {
          error: 'run is undefined',
          stack: expect.stringContaining('TypeError'),
        },
      },
    ]);
  });

  test('redacts a hexadecimal key before it is stored', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);

    diagnostics.logEvent('backup', 'Backup failed', {
      error: `Bearer ${'a1'.repeat(32)} was refused`,
    });
    await waitForWrites();

    expect(getStoredText(services)).toContain('Bearer [redacted] was refused');
  });
});

describe('retention', () => {
  test('keeps the newest 5,000 events', async () => {
    const diagnostics = await launchDiagnostics(createTestServices());

    await logMessages(diagnostics, createMessages(5007));

    expect(await readMessages(diagnostics)).toEqual(createMessages(5000, 8));
  });

  test('removes the chunks beyond 5,000 events from storage', async () => {
    const services = createTestServices();

    await logMessages(await launchDiagnostics(services), createMessages(6000));

    expect(services.keyValueStore.items.size).toBe(100);
  });

  test('keeps an event for exactly 14 days', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    await logMessages(diagnostics, ['expired']);
    services.clock.jumpBy(1);
    await logMessages(diagnostics, ['retained']);

    services.clock.jumpBy(14 * millisecondsInDay);

    expect(await readMessages(diagnostics)).toEqual(['retained']);
  });

  test('removes expired chunks from storage at launch', async () => {
    const services = createTestServices();
    await logMessages(await launchDiagnostics(services), createMessages(70));
    services.clock.jumpBy(15 * millisecondsInDay);

    await launchDiagnostics(services);
    await waitForWrites();

    expect(services.keyValueStore.items.size).toBe(0);
  });

  test('matches a plain list after any sequence of bursts, delays and launches', async () => {
    const bursts = fc.array(
      fc.record({
        eventCount: fc.oneof(fc.nat(60), fc.integer({ min: 1900, max: 2600 })),
        delayDays: fc.nat(9),
        shouldRelaunch: fc.boolean(),
      }),
      { minLength: 2, maxLength: 6 },
    );
    await fc.assert(
      fc.asyncProperty(bursts, async steps => {
        const services = createTestServices();
        const logged: { message: string; at: number }[] = [];
        let diagnostics = await launchDiagnostics(services);
        for (const { eventCount, delayDays, shouldRelaunch } of steps) {
          const messages = createMessages(eventCount, logged.length);
          const at = services.clock.getNowMs();
          logged.push(...messages.map(message => ({ message, at })));
          await logMessages(diagnostics, messages);
          services.clock.jumpBy(delayDays * millisecondsInDay + 1);
          if (shouldRelaunch) diagnostics = await launchDiagnostics(services);
        }

        const oldestMs = services.clock.getNowMs() - 14 * millisecondsInDay;
        const expected = logged.filter(({ at }) => at >= oldestMs).slice(-5000);
        expect(await readMessages(diagnostics)).toEqual(
          expected.map(({ message }) => message),
        );
      }),
      { seed: 5, numRuns: 15 },
    );
  });
});

describe('loading', () => {
  test('resolves before storage answers', async () => {
    const services = createTestServices();
    services.keyValueStore.getAllKeys = () => new Promise(() => {});
    const diagnostics = createTestDiagnostics(services);

    await diagnostics.load();

    expect(diagnostics.store.getState().isLoaded).toBe(false);
  });

  test('reads back the events of writeAllEvents', async () => {
    const source = await launchDiagnostics(createTestServices());
    await logMessages(source, createMessages(120));
    const events = await source.readAllEvents();
    const services = createTestServices();

    await writeAllEvents(
      createRecordStorage(services.keyValueStore, 'test'),
      events,
    );

    expect(await (await launchDiagnostics(services)).readAllEvents()).toEqual(
      events,
    );
  });

  test('writes no old event after the data is replaced', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    diagnostics.logEvent('playback', 'old');

    await diagnostics.load();
    await logMessages(diagnostics, ['new']);

    expect(await readMessages(await launchDiagnostics(services))).toEqual([
      'new',
    ]);
  });
});

describe('storage failures', () => {
  async function createServicesWithInvalidChunk() {
    const services = createTestServices();
    await logMessages(await launchDiagnostics(services), createMessages(51));
    const [invalidKey] = services.keyValueStore.items.keys();
    services.keyValueStore.items.set(invalidKey, '{');
    services.clock.jumpBy(1000);
    return { services, invalidKey };
  }

  test('logs a write failure once and does not retry by itself', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    services.keyValueStore.failWrites(() => true);
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    await logMessages(diagnostics, ['first']);
    await logMessages(diagnostics, ['second']);

    expect(setItem).toHaveBeenCalledTimes(2);
    expect(await readMessages(diagnostics)).toEqual([
      'first',
      'Diagnostics couldn’t be saved',
      'second',
    ]);
  });

  test('stores the unsaved events with the next successful write', async () => {
    const services = createTestServices();
    const diagnostics = await launchDiagnostics(services);
    services.keyValueStore.failWrites(() => true);
    await logMessages(diagnostics, createMessages(60));

    services.keyValueStore.failWrites(() => false);
    await logMessages(diagnostics, ['recovered']);

    expect(await readMessages(await launchDiagnostics(services))).toEqual([
      ...createMessages(60),
      'Diagnostics couldn’t be saved',
      'recovered',
    ]);
  });

  test('logs an invalid chunk and loads the others', async () => {
    const { services } = await createServicesWithInvalidChunk();

    expect(await readMessages(await launchDiagnostics(services))).toEqual([
      'event 51',
      'Some diagnostics couldn’t be read',
    ]);
  });

  test('leaves an invalid chunk in storage unchanged', async () => {
    const { services, invalidKey } = await createServicesWithInvalidChunk();

    await logMessages(await launchDiagnostics(services), createMessages(60));

    expect(services.keyValueStore.items.get(invalidKey)).toBe('{');
  });

  test('removes an invalid chunk once a later chunk expires', async () => {
    const { services, invalidKey } = await createServicesWithInvalidChunk();
    services.clock.jumpBy(15 * millisecondsInDay);

    await launchDiagnostics(services);
    await waitForWrites();

    expect(services.keyValueStore.items.has(invalidKey)).toBe(false);
  });
});
