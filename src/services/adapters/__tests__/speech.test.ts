import { createNativeModule, mockNativeModules } from './mockNativeModules';

const nativeModule = createNativeModule({ speak: jest.fn(), stop: jest.fn() });
mockNativeModules({ ExpoSpeech: nativeModule });
const { speech } = require('../speech');

function emitForLastText(eventName: string, fields = {}) {
  const [id] = nativeModule.speak.mock.lastCall;
  nativeModule.emit(`Exponent.${eventName}`, { id, ...fields });
}

test('speaks English on the audio session of the app', () => {
  void speech.speakText('Hard');

  expect(nativeModule.speak).toHaveBeenLastCalledWith(
    expect.any(String),
    'Hard',
    expect.objectContaining({
      language: 'en-US',
      useApplicationAudioSession: true,
    }),
  );
});

test.each(['speakingDone', 'speakingStopped'])(
  'resolves at the event %s',
  async eventName => {
    const result = speech.speakText('Hard');

    emitForLastText(eventName);

    await expect(result).resolves.toBeUndefined();
  },
);

test('rejects at an error', async () => {
  const result = speech.speakText('Hard');

  emitForLastText('speakingError', { error: 'No voice' });

  await expect(result).rejects.toThrow('No voice');
});

test('stops the synthesizer', async () => {
  await speech.stopSpeaking();

  expect(nativeModule.stop).toHaveBeenCalled();
});
