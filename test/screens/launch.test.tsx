import { screen } from '@testing-library/react-native';
import { tap } from '../support';
import { launchWith, phoneWith } from './journeys';

test('the splash goes once the data is open', async () => {
  const phone = await launchWith();
  expect(phone.services.splash.showing).toBe(false);
});

test.each([
  ['cut-off text', 'jobs', '[{"id":', /could not be read/],
  ['a record of the wrong shape', 'jobs', '[{"id":7}]', /could not be read/],
  ['a damaged day', 'shifts/2026-03-16', 'oops', /could not be read/],
  ['a newer format', 'format', '2', /newer version of Shiftworth/],
])('%s is reported and left untouched', async (_, key, text, message) => {
  const phone = await phoneWith();
  phone.services.storage.values.set(key, text);
  await phone.launch();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(phone.services.storage.values.get(key)).toBe(text);
});

test('a read that failed can be tried again', async () => {
  const phone = await phoneWith();
  phone.services.storage.failReads = true;
  await phone.launch();
  phone.services.storage.failReads = false;
  await tap('Try again');
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('after a screen fails to draw, the app starts again with its running shift', async () => {
  const phone = await launchWith();
  await tap('Clock in');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.setZone('Nowhere/Unknown');
  await tap('History');
  expect(screen.getByText('Shiftworth had to stop')).toBeOnTheScreen();
  phone.setZone('Europe/London');
  await tap('Try again');
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});
