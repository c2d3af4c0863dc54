const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;
const DURATION_S = 3;

/** A rising A major triad, played three times, in the range that a phone speaker carries over traffic. */
const NOTES = [0, 0.9, 1.8].flatMap((phraseStartS) =>
  [880, 1108.73, 1318.51].map((frequencyHz, index) => ({ frequencyHz, startS: phraseStartS + 0.15 * index })),
);

function calculateAmplitude(timeS: number): number {
  return NOTES.filter(({ startS }) => startS <= timeS).reduce((sum, { frequencyHz, startS }) => {
    const elapsedS = timeS - startS;
    const phase = 2 * Math.PI * frequencyHz * elapsedS;
    const envelope = Math.min(1, elapsedS / 0.005) * Math.exp(-7 * elapsedS);
    return sum + envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  }, 0);
}

/** Encodes `samples`, each in [-1, 1], as a 16-bit mono PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * 32_767), WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

export function createOfferSound(): Buffer {
  const amplitudes = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
    calculateAmplitude(index / SAMPLE_RATE_HZ),
  );
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
  return encodeWav(amplitudes.map((amplitude) => (0.95 * amplitude) / peak));
}
