import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { createCues } from '../cues';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

it('mixes tones with other audio, also in silent mode', () => {
  createCues();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('rewinds a tone before playing it', async () => {
  const calls = [];
  jest.mocked(createAudioPlayer).mockReturnValue({
    seekTo: async (seconds) => calls.push(`seekTo(${seconds})`),
    play: () => calls.push('play()'),
  });

  createCues().playTone('work');
  await new Promise(setImmediate);

  expect(calls).toEqual(['seekTo(0)', 'play()']);
});

it('plays a heavy impact as the haptic', () => {
  createCues().playHaptic();

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

it.each([
  [1, { ios: [0], android: [0, 400] }],
  [3, { ios: [0, 550, 550], android: [0, 400, 150, 400, 150, 400] }],
])("builds the platform's vibration pattern for %i pulses", (pulseCount, expectedPatterns) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  createCues().vibrate(pulseCount);

  expect(vibrate).toHaveBeenLastCalledWith(expectedPatterns[Platform.OS]);
});
