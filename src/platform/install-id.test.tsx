import { Device } from '@testing/device';
import { disk } from '@testing/disk';
import { openTestDatabase } from '@testing/sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import { launch, logbook } from '@/store/launch';

import { installId } from './install-id';

jest.mock('expo-file-system', () => jest.requireActual('@testing/disk'));

test('the id lasts from one launch to the next', () => {
  expect(installId()).toBe(installId());
});

test('two phones set up from one backup keep both notes that they write apart', async () => {
  const original = await Device.shooting();
  const take = original.log();
  await original.book.flush();
  const backup = original.db.close();

  const phones = [];
  for (const notes of ['Boom', 'Glass in left hand']) {
    disk.clear();
    openDatabaseAsync.mockResolvedValue(await openTestDatabase(backup.slice()));
    await launch();
    const phone = Object.assign(new Device(), { book: logbook() });
    await phone.open({ id: take.dayId });
    await phone.edit(take, { notes });
    phones.push(phone);
  }
  await phones[0].import(await phones[1].export());
  expect(phones[0].take(take).notes.split('\n').sort()).toEqual(['Boom', 'Glass in left hand']);
});
