import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { backupServices } from './backupServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { pickFile, shareFile } = backupServices.textFiles;
const FILE_SIZE = 100;
let directory;
let file;

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

beforeEach(() => {
  file = { size: FILE_SIZE, text: jest.fn(async () => '李'), write: jest.fn(), delete: jest.fn() };
  directory = { exists: false, create: jest.fn(), delete: jest.fn() };
  File.mockImplementation((...segments) => ({ ...file, uri: joinUri(segments) }));
  Directory.mockImplementation((...segments) => ({ ...directory, uri: joinUri(segments) }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.txt' }] });
});

test('the release has no SyncStore', () => {
  expect(backupServices.syncStore).toBeNull();
});

test('shareFile writes the text to the cache and shares that file', async () => {
  await shareFile('backup.txt', '李');

  expect(file.write).toHaveBeenCalledWith('李');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup/backup.txt', {
    mimeType: 'text/plain',
  });
});

test('shareFile deletes the file of an earlier export', async () => {
  directory.exists = true;

  await shareFile('backup.txt', '李');

  expect(directory.delete).toHaveBeenCalled();
});

test('pickFile reads a file of exactly the maximum size', async () => {
  expect(await pickFile(FILE_SIZE)).toEqual({ status: 'read', text: '李' });
});

test('pickFile does not read a larger file', async () => {
  expect(await pickFile(FILE_SIZE - 1)).toEqual({ status: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
});

test('pickFile reports a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile(FILE_SIZE)).toEqual({ status: 'cancelled' });
});

test('pickFile deletes the cached copy when the read fails', async () => {
  file.text.mockRejectedValue(new Error('Unknown encoding'));

  await expect(pickFile(FILE_SIZE)).rejects.toThrow('Unknown encoding');
  expect(file.delete).toHaveBeenCalled();
});
