import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { pickFile, sendJsonFile } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the file in the share sheet can be picked again, and a second export replaces the first', async () => {
  await sendJsonFile('backup.json', '{"first": "and longer"}');
  await sendJsonFile('backup.json', '{}');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.endsWith('/backup.json'), options.mimeType]).toEqual([true, 'application/json']);

  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  const file = await pickFile();
  expect([file.size, await file.text()]).toEqual([2, '{}']);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
