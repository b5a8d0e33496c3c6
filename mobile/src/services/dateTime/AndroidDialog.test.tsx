import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDialog } from './AndroidDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  uses24HourClock: () => true,
}));

const props = {
  mode: 'time',
  title: 'Start',
  value: '02:30',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};
const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test("it opens on the wall time, in the phone's clock format", () => {
  render(<AndroidDialog {...props} />);
  expect(dialog()).toMatchObject({
    value: new Date('2000-01-01T02:30Z'),
    timeZoneName: 'UTC',
    is24Hour: true,
  });
});

test.each([
  ['date', '2027-01-07', '2027-03-28'],
  ['time', '02:30', '23:45'],
])('a picked %s comes back as a wall value', (mode, value, picked) => {
  render(<AndroidDialog {...props} mode={mode} value={value} />);
  dialog().onValueChange({}, new Date('2027-03-28T23:45Z'));
  expect(props.onPick).toHaveBeenCalledWith(picked);
});

test.each(['onDismiss', 'onError'])('%s cancels', event => {
  render(<AndroidDialog {...props} />);
  dialog()[event]();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('a redraw does not reset the dial', () => {
  render(<AndroidDialog {...props} />);
  screen.rerender(
    <AndroidDialog {...props} value="02:31" onPick={jest.fn()} />,
  );
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes it', () => {
  render(<AndroidDialog {...props} />).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
