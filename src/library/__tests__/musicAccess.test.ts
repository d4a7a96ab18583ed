import { createTestServices } from '../../../dev/testing/testServices';
import type { SubscriptionStatus } from '../../services/musicProvider';
import { createMusicAccess } from '../musicAccess';

async function startMusicAccess(services = createTestServices()) {
  const logEvent = jest.fn();
  const musicAccess = createMusicAccess({
    services,
    logEvent,
    reportError: jest.fn(),
  });
  const flushPromises = () => services.clock.advanceBy(0);
  await musicAccess.load();
  musicAccess.start();
  await flushPromises();
  return { ...services, flushPromises, logEvent, musicAccess };
}

test('load does not wait for the subscription', async () => {
  const services = createTestServices();
  services.music.getSubscriptionStatus = () => new Promise(() => undefined);

  const { musicAccess } = await startMusicAccess(services);

  expect(musicAccess.store.getState()).toEqual({
    authorization: 'authorized',
    subscription: 'unknown',
  });
});

test('returning to the foreground reads the authorization again', async () => {
  const { flushPromises, lifecycle, music, musicAccess } =
    await startMusicAccess();
  lifecycle.setForeground(false);
  music.configure({ authorizationStatus: 'denied' });

  lifecycle.setForeground(true);
  await flushPromises();

  expect(musicAccess.store.getState().authorization).toBe('denied');
});

test('reconnecting reads the subscription', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  const { flushPromises, musicAccess } = await startMusicAccess(services);

  services.network.setOnline(true);
  await flushPromises();

  expect(musicAccess.store.getState().subscription).toBe('active');
});

test('an unreachable service keeps the last known subscription', async () => {
  const { flushPromises, music, musicAccess, network } =
    await startMusicAccess();
  music.configure({ subscriptionStatus: 'inactive' });
  await flushPromises();
  network.setOnline(false);

  await musicAccess.refreshStatus();

  expect(musicAccess.store.getState().subscription).toBe('inactive');
});

test('a response that predates subscriptionLost is ignored', async () => {
  const services = createTestServices();
  await services.music.getSubscriptionStatus();
  let respond: (status: SubscriptionStatus) => void = () => undefined;
  services.music.getSubscriptionStatus = () =>
    new Promise(resolve => (respond = resolve));
  const { flushPromises, music, musicAccess } =
    await startMusicAccess(services);

  music.configure({ subscriptionStatus: 'inactive' });
  await flushPromises();
  respond('active');
  await flushPromises();

  expect(musicAccess.store.getState().subscription).toBe('inactive');
});

test('a refusal logs an auth event', async () => {
  const { logEvent, music, musicAccess } = await startMusicAccess();
  music.configure({ refusesAuthorization: true });

  await musicAccess.requestAuthorization();

  expect(logEvent).toHaveBeenLastCalledWith('auth', 'Library access denied', {
    authorization: 'denied',
  });
});
