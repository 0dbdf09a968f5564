import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { Share } from 'react-native';
import { getCalendarSettings } from '../calendar';
import { clipboard } from '../clipboard';
import { keepAwake } from '../keepAwake';
import { shareText } from '../share';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('clipboard', () => {
  it('reads the text of the system clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('backup');

    expect(await clipboard.readText()).toBe('backup');
  });

  it('writes text to the system clipboard', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);

    await clipboard.writeText('backup');

    expect(setStringAsync).toHaveBeenCalledWith('backup');
  });

  it('rejects when setStringAsync resolves to false', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(false);

    await expect(clipboard.writeText('backup')).rejects.toThrow('6 characters');
  });
});

describe('keepAwake', () => {
  it.each([
    ['activate', activateKeepAwakeAsync],
    ['deactivate', deactivateKeepAwake],
  ])('passes the tag of %s to the native module', (method, nativeFunction) => {
    keepAwake[method]('bout');

    expect(nativeFunction).toHaveBeenCalledWith('bout');
  });
});

describe('getCalendarSettings', () => {
  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 1],
  ])('maps firstWeekday %s to weekStartsOn %i', (firstWeekday, weekStartsOn) => {
    jest.mocked(getCalendars).mockReturnValue([{ firstWeekday, uses24hourClock: false }]);

    expect(getCalendarSettings()).toEqual({ weekStartsOn, uses24HourClock: false });
  });
});

describe('shareText', () => {
  it('opens the share sheet with the text as its message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await shareText('W 5–3 Moreau');

    expect(share).toHaveBeenCalledWith({ message: 'W 5–3 Moreau' });
  });
});
