// Writes assets/tones. Run with `npx tsx dev/scripts/generateTones.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ToneName } from '../../src/services/cueServices';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/tones');
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.85 * 2 ** 15;
/** A note that starts or stops at once would click. */
const RAMP_SEC = 0.006;

type Note = [frequencyHz: number, durationSec: number];

/** Work rises, rest falls, and the end is a major chord, so that they differ by more than pitch. */
const notesByTone: Record<ToneName, Note[]> = {
  tick: [[880, 0.09]],
  work: [
    [1175, 0.11],
    [1760, 0.3],
  ],
  rest: [
    [784, 0.17],
    [523, 0.33],
  ],
  end: [
    [784, 0.13],
    [988, 0.13],
    [1175, 0.13],
    [1568, 0.45],
  ],
};

/** From -1 to 1. The second harmonic makes a note stand out from music. */
function renderNote([frequencyHz, durationSec]: Note): number[] {
  const length = Math.round(durationSec * SAMPLE_RATE_HZ);
  return Array.from({ length }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const ramp = Math.min(timeSec, durationSec - timeSec, RAMP_SEC) / RAMP_SEC;
    const decay = Math.exp((-1.5 * timeSec) / durationSec);
    return ramp * decay * (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
  });
}

/** A mono, 16-bit PCM file. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(
      Math.round(sample * PEAK_AMPLITUDE),
      index * BYTES_PER_SAMPLE,
    ),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(notesByTone)) {
  const path = join(OUTPUT_DIRECTORY, `${name}.wav`);
  writeFileSync(path, encodeWav(notes.flatMap(renderNote)));
}
