import { Asset } from 'expo-asset';
import end from '../../assets/tones/end.wav';
import rest from '../../assets/tones/rest.wav';
import tick from '../../assets/tones/tick.wav';
import work from '../../assets/tones/work.wav';
import type { Cues } from '../../src/services/types';

const TONE_ASSETS = { end, rest, tick, work };

export const browserCues: Cues = {
  playHaptic() {},
  vibrate() {},
  playTone: (name) => void new Audio(Asset.fromModule(TONE_ASSETS[name]).uri).play(),
};
