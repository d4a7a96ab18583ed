import { flushMicrotasks } from '../../../../dev/manualClock';
import { mockNativeModules } from './mockNativeModules';
import { createNativeAudioModule } from './nativeAudioModule';

const { players, ...nativeModule } = createNativeAudioModule();
mockNativeModules({ ExpoAudio: nativeModule });
const { createTones } = require('../tones');

const getStartedPlayers = () => players.filter(({ calls }) => calls.length > 0);

beforeEach(() => void players.splice(0));

test('leaves the deactivation of the audio session to its owner', () => {
  createTones();

  expect(players.map(player => player.keepAudioSessionActive)).toEqual(
    Array(4).fill(true),
  );
});

test('rewinds a tone before playing it', async () => {
  void createTones().playTone('work');
  await flushMicrotasks();

  expect(getStartedPlayers()).toMatchObject([{ calls: ['seek 0', 'play'] }]);
});

test('resolves only once the tone has ended', async () => {
  const onEnded = jest.fn();
  void createTones().playTone('rest').then(onEnded);
  await flushMicrotasks();
  const [player] = getStartedPlayers();

  player.emit('playbackStatusUpdate', { didJustFinish: false });
  await flushMicrotasks();
  expect(onEnded).not.toHaveBeenCalled();

  player.emit('playbackStatusUpdate', { didJustFinish: true });
  await flushMicrotasks();
  expect(onEnded).toHaveBeenCalled();
});
