import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { ROSTER_LIMITS } from '../../src/domain/roster';
import { createFileExchange } from '../../src/infrastructure/adapters/phone/createFileExchange';
import { File, fileContents } from './fakeFileSystem';

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFileExchange();

function selectDocument(content: string): void {
  const uri = 'file:///cache/copy.csv';
  new File(uri).write(content);
  const assets = [{ uri, name: 'roster.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

function readSharedContent(): string | undefined {
  const uri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? '';
  return fileContents.get(uri)?.toString();
}

beforeEach(() => fileContents.clear());

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickCsvFile()).toBeNull();
});

it('reports the size of a file whose provider omits it', async () => {
  selectDocument('a,b');

  expect(await files.pickCsvFile()).toMatchObject({ name: 'roster.csv', byteCount: 3 });
});

it('reads the bytes of the picked file', async () => {
  selectDocument('a,b');

  const file = await files.pickCsvFile();

  expect(await file?.readBytes()).toEqual(new Uint8Array([97, 44, 98]));
});

it.each([3, ROSTER_LIMITS.maxByteCount + 1])(
  'leaves no copy of a file of %d bytes in the cache',
  async byteCount => {
    selectDocument('a'.repeat(byteCount));

    await files.pickCsvFile();

    expect([...fileContents.keys()]).toEqual([]);
  },
);

it('does not read a file that is too large to import', async () => {
  selectDocument('a'.repeat(ROSTER_LIMITS.maxByteCount + 1));

  const file = await files.pickCsvFile();

  await expect(file?.readBytes()).rejects.toThrow('too large');
});

it('shares the latest content when a file name is reused', async () => {
  await files.shareCsvFile('requests.csv', 'first');
  await files.shareCsvFile('requests.csv', 'second');

  expect(readSharedContent()).toBe('second');
});

it('deletes the shared files on request', async () => {
  await files.shareCsvFile('requests.csv', 'content');

  await files.clearSharedFiles();

  expect([...fileContents.keys()]).toEqual([]);
});
