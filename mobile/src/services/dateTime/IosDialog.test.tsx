import { fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import device from '../../i18n/en/device.json';
import { ServicesProvider } from '../../providers/ServicesProvider';
import { IosDialog } from './IosDialog';

jest.mock('@react-native-community/datetimepicker', () => 'Wheels');

const onPick = jest.fn();
const onCancel = jest.fn();

function turnWheelsThenPress(name) {
  render(
    <ServicesProvider value={{ haptics: { play: jest.fn() } }}>
      <IosDialog
        mode="time"
        title="Start"
        value="09:00"
        onPick={onPick}
        onCancel={onCancel}
      />
    </ServicesProvider>,
  );
  fireEvent(
    screen.UNSAFE_getByType('Wheels'),
    'valueChange',
    {},
    new Date('2000-01-01T22:15Z'),
  );
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeAll(() =>
  i18next
    .use(initReactI18next)
    .init({ lng: 'en', resources: { en: { translation: { device } } } }),
);
beforeEach(() => jest.clearAllMocks());

test('Done hands back the time on the wheels', () => {
  turnWheelsThenPress('Done');
  expect(onPick.mock.calls).toEqual([['22:15']]);
});

test('Cancel picks nothing', () => {
  turnWheelsThenPress('Cancel');
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
