import { mockNativeModules } from './mockNativeModules';
import { createNativeAudioModule } from './nativeAudioModule';

const nativeModule = createNativeAudioModule();
mockNativeModules({ ExpoAudio: nativeModule });
const { createAudioSession } = require('../audioSession');

let session: { interruptionMode?: string; isActive?: boolean };

beforeEach(() => {
  session = {};
  nativeModule.setAudioModeAsync.mockImplementation(
    async ({ interruptionMode }) => {
      session.interruptionMode = interruptionMode;
    },
  );
  nativeModule.setIsAudioActiveAsync.mockImplementation(async isActive => {
    session.isActive = isActive;
  });
});

test('is mixable and inactive from the start', () => {
  createAudioSession();

  expect(session).toEqual({ interruptionMode: 'mixWithOthers' });
});

test('is active while it ducks other audio', async () => {
  await createAudioSession().setDucked(true);

  expect(session).toEqual({ interruptionMode: 'duckOthers', isActive: true });
});

test('plays in silent mode and in the background', async () => {
  await createAudioSession().setDucked(true);

  expect(nativeModule.setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    }),
  );
});

test('restores the volume when asked before ducking has started', async () => {
  const { setDucked } = createAudioSession();

  await Promise.all([setDucked(true), setDucked(false)]);

  expect(session).toEqual({
    interruptionMode: 'mixWithOthers',
    isActive: false,
  });
});

test('leaves the ducking mode although the deactivation fails', async () => {
  const { setDucked } = createAudioSession();
  await setDucked(true);
  nativeModule.setIsAudioActiveAsync.mockRejectedValue(
    new Error('Session is busy'),
  );

  await expect(setDucked(false)).rejects.toThrow('Session is busy');

  expect(session.interruptionMode).toBe('mixWithOthers');
});
