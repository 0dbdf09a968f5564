import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date('2027-01-09T10:42');
const SELECTED_DATE = new Date('2027-01-05T10:42');
const SELECTED_TIME = new Date('2027-01-05T19:30');

function createPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDateTimePicker({ weekStartsOn: 1, uses24HourClock: true });
}

/** Answers each Android dialog with the value for its mode, or dismisses it if there is none. */
function answerDialogs(valuesByMode) {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ mode, onValueChange, onDismiss }) => {
      if (valuesByMode[mode]) onValueChange({}, valuesByMode[mode]);
      else onDismiss();
    });
}

describe('on Android', () => {
  it('opens the time dialog on the selected date', async () => {
    answerDialogs({ date: SELECTED_DATE });

    await createPicker('android').open({ mode: 'datetime', value: INITIAL_VALUE });

    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: 'time', value: SELECTED_DATE, is24Hour: true }),
    );
  });

  it.each([
    ['datetime', SELECTED_TIME],
    ['date', SELECTED_DATE],
  ])('resolves to the value of the last dialog in %s mode', async (mode, expected) => {
    answerDialogs({ date: SELECTED_DATE, time: SELECTED_TIME });

    expect(await createPicker('android').open({ mode, value: INITIAL_VALUE })).toBe(expected);
  });

  it.each([
    ['date', { time: SELECTED_TIME }],
    ['time', { date: SELECTED_DATE }],
  ])('resolves to null when the %s dialog is dismissed', async (_dismissedMode, answers) => {
    answerDialogs(answers);

    expect(
      await createPicker('android').open({ mode: 'datetime', value: INITIAL_VALUE }),
    ).toBeNull();
  });
});

describe('on iOS', () => {
  it('passes the selected date to onChange', () => {
    const { Picker } = createPicker('ios');
    const onChange = jest.fn();
    render(<Picker mode="datetime" value={INITIAL_VALUE} isDark={false} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, SELECTED_TIME);

    expect(onChange).toHaveBeenCalledWith(SELECTED_TIME);
  });

  it('offers the years from 1900 to 2100', () => {
    const { Picker } = createPicker('ios');

    render(<Picker mode="date" value={INITIAL_VALUE} isDark onChange={jest.fn()} />);

    expect(screen.root.props).toMatchObject({
      minimumDate: new Date('1900-01-01T00:00'),
      maximumDate: new Date('2100-12-31T23:59'),
    });
  });

  it("follows the app's theme", () => {
    const { Picker } = createPicker('ios');

    render(<Picker mode="date" value={INITIAL_VALUE} isDark onChange={jest.fn()} />);

    expect(screen.root).toHaveProp('themeVariant', 'dark');
  });
});
