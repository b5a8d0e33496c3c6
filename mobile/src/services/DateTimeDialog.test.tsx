import { render } from '@testing-library/react-native';
import { controlAppState } from '../../../test/support/appState';
import { DateTimeDialog } from './DateTimeDialog';

jest.mock('./dateTime/AndroidDialog', () => ({ AndroidDialog: () => null }));
jest.mock('./dateTime/IosDialog', () => ({ IosDialog: () => null }));

test('closes when the app leaves the foreground', async () => {
  const setAppState = controlAppState();
  const onCancel = jest.fn();
  render(
    <DateTimeDialog
      mode="time"
      title="Start"
      value="09:00"
      onPick={jest.fn()}
      onCancel={onCancel}
    />,
  );
  await setAppState('background');
  expect(onCancel).toHaveBeenCalledTimes(1);
});
