import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createAudioSession } from '../audioSession';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

let session: { interruptionMode?: string; isActive?: boolean };

beforeEach(() => {
  session = {};
  jest
    .mocked(setAudioModeAsync)
    .mockImplementation(async ({ interruptionMode }) => {
      session.interruptionMode = interruptionMode;
    });
  jest.mocked(setIsAudioActiveAsync).mockImplementation(async isActive => {
    session.isActive = isActive;
  });
});

describe('the audio session', () => {
  it('is mixable and inactive from the start', () => {
    createAudioSession();

    expect(session).toEqual({ interruptionMode: 'mixWithOthers' });
  });

  it('is active and ducks other audio during a fade', async () => {
    await createAudioSession().setDucked(true);

    expect(session).toEqual({ interruptionMode: 'duckOthers', isActive: true });
  });

  it('P9: restores the volume when a fade ends before ducking has started', async () => {
    const { setDucked } = createAudioSession();

    await Promise.all([setDucked(true), setDucked(false)]);

    expect(session).toEqual({
      interruptionMode: 'mixWithOthers',
      isActive: false,
    });
  });

  it('stops ducking although the deactivation fails', async () => {
    const { setDucked } = createAudioSession();
    await setDucked(true);
    jest
      .mocked(setIsAudioActiveAsync)
      .mockRejectedValue(new Error('Session is busy'));

    await expect(setDucked(false)).rejects.toThrow('Session is busy');

    expect(session.interruptionMode).toBe('mixWithOthers');
  });
});
