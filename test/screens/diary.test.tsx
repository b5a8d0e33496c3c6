import { act, screen } from '@testing-library/react-native';
import { DAY } from '@shiftworth/pay';
import { wipeLocalData } from '../../mobile/src/store/lock/wipeLocalData';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { fill, pick, settle, tap } from '../support';
import { expectText } from './expectations';
import { launchWith } from './journeys';

const button = name => screen.queryByRole('button', { name });

async function startEntry(text = 'Swapped with Zoë') {
  const phone = await launchWith({ premium: true });
  await tap('Diary');
  await tap('New entry');
  await fill('What happened?', text);
  return { phone, ...phone.services.media };
}

async function record(audio, ms) {
  await tap('Record');
  await act(async () => audio.activity().reach(ms));
  await settle();
}

describe('entries', () => {
  test('a free user is led to the paywall', async () => {
    await launchWith();
    await tap('Diary');
    await tap('See Premium');
    expectText('Shiftworth Premium');
  });

  test.each([
    ['a pause', () => settle(500)],
    ['the app switcher', phone => phone.showAppSwitcher()],
  ])('text survives a kill after %s', async (_, before) => {
    const { phone } = await startEntry();
    await before(phone);
    await phone.relaunch();
    await tap('Diary');
    expect(button(/16 Mar, Swapped with Zoë/)).toBeOnTheScreen();
  });

  test('a diary that could not be read can be tried again', async () => {
    const { phone } = await startEntry();
    await tap('Done');
    await phone.relaunch();
    phone.services.storage.failReads = true;
    await tap('Diary');
    phone.services.storage.failReads = false;
    await tap('Try again');
    expect(button(/Swapped with Zoë/)).toBeOnTheScreen();
  });

  test('an entry left empty is not kept', async () => {
    await startEntry();
    await settle(500);
    await fill('What happened?', ' ');
    await tap('Done');
    expectText('No entries yet');
  });

  test('search ignores case and accents', async () => {
    await startEntry();
    await pick(/^Date/, '2026-02-02');
    await tap('Done');
    await tap('New entry');
    await fill('What happened?', 'Quiet night');
    await tap('Done');
    await fill('Search the diary', 'zoe');
    expect(button(/2 Feb, Swapped/)).toBeOnTheScreen();
    expect(button(/Quiet/)).toBeNull();
  });

  test('a failed write keeps the text, and leaving then asks', async () => {
    const { phone } = await startEntry();
    phone.services.storage.failWrites = true;
    await tap('Back');
    expectText(/could not be saved/);
    await tap('Back');
    await tap('Keep editing');
    phone.services.storage.failWrites = false;
    await tap('Try again');
    await tap('Back');
    expect(button(/Swapped with Zoë/)).toBeOnTheScreen();
  });

  test('after a lapse an entry can only be read and deleted', async () => {
    const { phone, files } = await startEntry();
    await tap('Camera');
    await tap('Done');
    await phone.wait(40 * DAY);
    await phone.relaunch();
    await tap('Diary');
    expect(button('New entry')).toBeNull();
    await tap(/Swapped/);
    expect(screen.queryByLabelText('What happened?')).toBeNull();
    await tap('Delete entry');
    await tap('Delete');
    expect(button('See Premium')).toBeOnTheScreen();
    expect(files.names.size).toBe(0);
  });

  test.each(['Camera', 'Record'])(
    'a refusal of %s leads to settings',
    async tool => {
      const { permissions } = await startEntry();
      permissions.granted = false;
      await tap(tool);
      await tap('Open settings');
      expect(permissions.openedSettings).toBe(true);
    },
  );
});

describe('photos', () => {
  test('a refusal clears when the user writes on', async () => {
    const { permissions } = await startEntry();
    permissions.granted = false;
    await tap('Camera');
    await fill('What happened?', 'No photo');
    expect(button('Open settings')).toBeNull();
  });

  test('an entry takes ten', async () => {
    const { photos, files } = await startEntry();
    photos.chosen = 6;
    await tap('Photos');
    await tap('Photos');
    expect(files.names.size).toBe(10);
    expect(button('Camera')).toBeDisabled();
  });

  test('a full disk is explained', async () => {
    const { files } = await startEntry();
    files.isFull = true;
    await tap('Camera');
    expectText(/could not be added/);
  });

  test('a file is removed only once its record is saved', async () => {
    const { phone, files } = await startEntry();
    await tap('Camera');
    phone.services.storage.failWrites = true;
    await tap('Photo 1 of 1');
    await tap('Remove photo');
    await tap('Remove');
    expect(files.names.size).toBe(1);
    phone.services.storage.failWrites = false;
    await tap('Try again');
    expect(files.names.size).toBe(0);
  });

  test('discarding an unsaved photo removes its file', async () => {
    const { phone, files } = await startEntry();
    phone.services.storage.failWrites = true;
    await tap('Camera');
    await tap('Back');
    await tap('Discard');
    expect(files.names.size).toBe(0);
  });

  test('the viewer says when a file is missing', async () => {
    const { files } = await startEntry();
    await tap('Camera');
    files.names.clear();
    await tap('Photo 1 of 1');
    expectText(/not on this phone/);
  });

  test('a wipe removes the files', async () => {
    const {
      phone: { services },
      files,
    } = await startEntry();
    await tap('Camera');
    await wipeLocalData(
      await openRecordStore(services.storage, services.clock),
      services,
    );
    expect(files.names.size).toBe(0);
  });
});

describe('voice notes', () => {
  test('one stops by itself at five minutes', async () => {
    const { audio } = await startEntry();
    await record(audio, 300_200);
    expect(audio.activity().name).toBe('idle');
    expectText('0:00 / 5:00');
  });

  test('the background stops one and keeps it', async () => {
    const { phone, audio } = await startEntry();
    await record(audio, 12_000);
    await phone.background();
    await phone.relaunch();
    await tap('Diary');
    expect(button(/Zoë, 1 voice note/)).toBeOnTheScreen();
  });

  test('leaving stops one and keeps it', async () => {
    const { audio } = await startEntry();
    await record(audio, 12_000);
    await tap('Back');
    expect(button(/Zoë, 1 voice note/)).toBeOnTheScreen();
  });

  test('one plays at a time, with progress, to its end', async () => {
    const { audio } = await startEntry();
    for (const ms of [12_000, 30_000]) {
      await record(audio, ms);
      await tap('Stop recording');
    }
    await tap('Play voice note 1');
    await tap('Play voice note 2');
    await act(async () => audio.activity().reach(7000));
    expectText('0:07 / 0:30');
    expect(button('Pause voice note 1')).toBeNull();
    await act(async () => audio.activity().finish());
    expect(button('Play voice note 2')).toBeOnTheScreen();
  });

  test('leaving stops playback', async () => {
    const { audio } = await startEntry();
    await record(audio, 12_000);
    await tap('Stop recording');
    await tap('Play voice note 1');
    await tap('Done');
    expect(audio.activity().name).toBe('idle');
  });
});

test('a launch erases only the files that no entry holds', async () => {
  const { phone, files } = await startEntry();
  await tap('Photos');
  await tap('Done');
  await files.write('stray.jpg', btoa('stray'));
  await phone.relaunch();
  expect([...files.names.values()].map(atob)).toEqual(['memory://library/0']);
});
