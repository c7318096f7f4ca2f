import { writeAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  writeAsStringAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: '词 1.csv', mimeType: 'text/csv', content: 'ねこ,猫' };
const FILE_URI = 'file:///cache/%E8%AF%8D%201.csv';

beforeEach(() => {
  jest.clearAllMocks();
});

test('writes the file to the cache directory as UTF-8', async () => {
  await fileSharing.shareFile(FILE);
  expect(writeAsStringAsync).toHaveBeenCalledWith(FILE_URI, 'ねこ,猫', { encoding: 'utf8' });
});

test('shares the file with its MIME type', async () => {
  await fileSharing.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'text/csv',
    dialogTitle: '词 1.csv',
  });
});

test('shares nothing when the write fails', async () => {
  jest.mocked(writeAsStringAsync).mockRejectedValueOnce(new Error('disk full'));
  await expect(fileSharing.shareFile(FILE)).rejects.toThrow('disk full');
  expect(shareAsync).not.toHaveBeenCalled();
});
