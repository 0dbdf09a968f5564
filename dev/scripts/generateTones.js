// Synthesises the cue tones in assets/tones.
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { WaveFile } = require('wavefile');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/tones');
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 28_000;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.04;

/** Each tone is a list of [frequency in Hz, seconds]. Work rises and rest falls. */
const TONES = {
  tick: [[880, 0.09]],
  work: [
    [1047, 0.12],
    [1568, 0.4],
  ],
  rest: [
    [784, 0.2],
    [523, 0.45],
  ],
  end: [
    [1319, 0.16],
    [1319, 0.16],
    [1319, 0.7],
  ],
};

/** @param {number[]} note @returns {number[]} 16-bit samples. */
function synthesizeNote([frequencyHz, seconds]) {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const time = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, time / ATTACK_SECONDS, (seconds - time) / RELEASE_SECONDS);
    const phase = 2 * Math.PI * frequencyHz * time;
    // The third harmonic makes the tone audible on a small speaker.
    return Math.round(PEAK_AMPLITUDE * envelope * (Math.sin(phase) + 0.25 * Math.sin(3 * phase)));
  });
}

for (const [name, notes] of Object.entries(TONES)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesizeNote));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}
