import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickFile, writeJsonFile } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the file in the share sheet can be picked again, and a second export replaces the first', async () => {
  await writeJsonFile('backup.json', ['{"first": "and longer"}']);
  const share = await writeJsonFile('backup.json', ['{"a"', ': 1}']);
  await share();
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.endsWith('/backup.json'), options.mimeType]).toEqual([true, 'application/json']);

  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  const file = await pickFile();
  expect([file.size, await file.slice(0, 3).text(), await file.slice(3, 99).text()]).toEqual([
    8,
    '{"a',
    '": 1}',
  ]);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a file that could not be written whole is not left behind', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(writeJsonFile('half.json', ['{}'])).rejects.toThrow('ENOSPC');
  expect(new File(Paths.cache, 'half.json').exists).toBe(false);
});
