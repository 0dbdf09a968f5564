import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import endTone from '../../../assets/tones/end.wav';
import restTone from '../../../assets/tones/rest.wav';
import tickTone from '../../../assets/tones/tick.wav';
import workTone from '../../../assets/tones/work.wav';
import type { Cues, ToneName } from '../types';

/** The fixed length of a vibration on iOS. */
const PULSE_MS = 400;
const PULSE_GAP_MS = 150;

/** Android alternates delays and pulse lengths. iOS takes the delays between pulse starts. */
function buildVibrationPattern(pulseCount: number): number[] {
  const isAndroid = Platform.OS === 'android';
  const firstPulse = isAndroid ? [0, PULSE_MS] : [0];
  const laterPulse = isAndroid ? [PULSE_GAP_MS, PULSE_MS] : [PULSE_MS + PULSE_GAP_MS];
  return [firstPulse, ...Array.from({ length: pulseCount - 1 }, () => laterPulse)].flat();
}

export function createCues(): Cues {
  // The native defaults follow the silent switch and stop the user's music.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });

  // On iOS, deactivating the audio session after one tone would cut off the next.
  const playerOptions = { keepAudioSessionActive: true };
  const players: Record<ToneName, AudioPlayer> = {
    tick: createAudioPlayer(tickTone, playerOptions),
    work: createAudioPlayer(workTone, playerOptions),
    rest: createAudioPlayer(restTone, playerOptions),
    end: createAudioPlayer(endTone, playerOptions),
  };

  return {
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Heavy),
    vibrate: (pulseCount) => Vibration.vibrate(buildVibrationPattern(pulseCount)),
    // A player stays at the end of its tone after playback.
    playTone: (name) => void players[name].seekTo(0).then(() => players[name].play()),
  };
}
