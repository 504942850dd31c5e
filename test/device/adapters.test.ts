import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { deviceServices } from '@/lib/device/services';

// The file system is the library's own in-memory mock, which the preset installs.
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const { files, feel, shareText } = deviceServices;
const CSV = { name: 'viajes.csv', mimeType: 'text/csv', content: 'Muñoz;1' };
const lastShared = () => new File(shareAsync.mock.calls.at(-1)[0]);

function cachedFile(folderName, name, text) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(folder, name);
  file.write(text);
  return file;
}

beforeEach(() => shareAsync.mockResolvedValue(undefined));

test('a file is written to the cache, over any of its name, and offered to the share sheet', async () => {
  await files.deliver({ ...CSV, content: 'an earlier and longer export' });
  await files.deliver(CSV);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/exports\/viajes\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await lastShared().text()).toBe('Muñoz;1');

  await files.deliver({ ...CSV, content: new Uint8Array([80, 75, 255]) });
  expect([...(await lastShared().bytes())]).toEqual([80, 75, 255]);
});

test('a share that never settles holds nothing up', async () => {
  shareAsync.mockReturnValue(new Promise(() => undefined));
  const delivery = files.deliver(CSV);
  await jest.advanceTimersByTimeAsync(1_000);
  await expect(delivery).resolves.toBeUndefined();
});

test('a share sheet that fails to open is reported', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));
  await expect(files.deliver(CSV)).rejects.toThrow('No activity');
});

test('a page becomes an A4 PDF under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: cachedFile('Print', 'random.pdf', '%PDF').uri });
  await files.print({ name: 'estimacion', html: '<p>' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842, textZoom: 100 }),
  );
  expect([lastShared().name, await lastShared().text()]).toEqual(['estimacion.pdf', '%PDF']);
});

test('the picker takes any type of file, and gives nothing when cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeUndefined();

  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: cachedFile('DocumentPicker', 'x.bin', '{}').uri }],
  });
  const picked = await files.pick();
  expect([picked.bytes, await picked.text()]).toEqual([2, '{}']);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('clearing the cache removes exports and picked copies, and nothing else', async () => {
  const cached = ['exports', 'Print', 'DocumentPicker', 'fonts'].map((folder) =>
    cachedFile(folder, 'file', 'x'),
  );
  await files.clearCache();
  await files.clearCache();
  expect(cached.map((file) => file.exists)).toEqual([false, false, false, true]);
});

test('text goes to the system’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  expect(await shareText('Hola')).toBe('offered');
  expect(share).toHaveBeenCalledWith({ message: 'Hola' });
});

test('haptics need no permission on Android, and a failure goes unnoticed', () => {
  const [used, unused] =
    Platform.OS === 'android'
      ? [Haptics.performAndroidHapticsAsync, Haptics.impactAsync]
      : [Haptics.impactAsync, Haptics.performAndroidHapticsAsync];
  used.mockRejectedValue(new Error('No motor'));
  feel('choice');
  expect(used).toHaveBeenCalledTimes(1);
  expect(unused).not.toHaveBeenCalled();
});
