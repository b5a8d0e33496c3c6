import BootSplash from 'react-native-bootsplash';
import { deviceSplash } from './splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('the splash fades out', async () => {
  await deviceSplash.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
