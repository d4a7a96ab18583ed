/** Stands in for the native module of expo-audio, after its `AudioModule.swift`. */
export function createNativeAudioModule() {
  const players: AudioPlayer[] = [];

  class AudioPlayer extends globalThis.expo.EventEmitter {
    calls: string[] = [];

    constructor(
      readonly source: { assetId: number },
      readonly updateInterval: number,
      readonly keepAudioSessionActive: boolean,
    ) {
      super();
      players.push(this);
    }

    play = () => void this.calls.push('play');
    seekTo = async (seconds: number) => void this.calls.push(`seek ${seconds}`);
  }

  return {
    AudioPlayer,
    AudioRecorder: class {},
    players,
    setAudioModeAsync: jest.fn(),
    setIsAudioActiveAsync: jest.fn(),
  };
}
