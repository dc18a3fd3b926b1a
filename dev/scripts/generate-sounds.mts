// Synthesises the counter's sounds. Run: npx tsx dev/scripts/generate-sounds.mts
import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
const ATTACK_SECONDS = 0.004;
/** A struck bell: the higher partials are quieter and decay faster. */
const PARTIALS = [
  { ratio: 1, gain: 1, decayRate: 3.5 },
  { ratio: 2, gain: 0.5, decayRate: 5 },
  { ratio: 2.76, gain: 0.3, decayRate: 8 },
];

type Note = [startSeconds: number, frequencyHz: number];

/** The alarm rises twice, above 1 kHz, where small speakers are loudest. The chime falls, so the two differ by ear. */
const SOUNDS: Record<string, { durationSeconds: number; notes: Note[] }> = {
  'order-alarm': {
    durationSeconds: 3,
    notes: [0, 0.8].flatMap((start): Note[] => [
      [start, 1047],
      [start + 0.15, 1319],
      [start + 0.3, 1568],
    ]),
  },
  'attention-chime': {
    durationSeconds: 2,
    notes: [
      [0, 988],
      [0.25, 784],
      [0.5, 587],
    ],
  },
};

function sampleNote([startSeconds, frequencyHz]: Note, timeSeconds: number): number {
  const elapsed = timeSeconds - startSeconds;
  if (elapsed < 0) return 0;
  const amplitude = PARTIALS.reduce(
    (sum, { ratio, gain, decayRate }) =>
      sum + gain * Math.exp(-decayRate * elapsed) * Math.sin(2 * Math.PI * frequencyHz * ratio * elapsed),
    0,
  );
  return amplitude * Math.min(1, elapsed / ATTACK_SECONDS);
}

/** Normalises `samples` and encodes them as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, { durationSeconds, notes }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE), 0),
  );
  await writeFile(new URL(`../../mobile/assets/${name}.wav`, import.meta.url), encodeWav(samples));
}
