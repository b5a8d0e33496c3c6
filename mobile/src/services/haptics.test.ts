import { trigger } from 'react-native-haptic-feedback';
import { deviceHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test("a feel plays the system's effect without overriding the phone's settings", () => {
  deviceHaptics.play('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
