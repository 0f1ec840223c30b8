import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange, PickedFile } from '../../../domain/interfaces/Device';
import { ROSTER_LIMITS } from '../../../domain/roster';

/** Android's document providers disagree on the MIME type of a `.csv` file. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function createFileExchange(): FileExchange {
  return { pickCsvFile, shareCsvFile, clearSharedFiles };
}

async function pickCsvFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  const copy = new File(asset.uri);
  try {
    return await loadFile(copy, asset.name);
  } finally {
    // The copy holds every column of the office's file, and the cache outlives the session.
    copy.delete();
  }
}

/** Reads `file` into memory, unless it is too large to be imported. */
async function loadFile(file: File, name: string): Promise<PickedFile> {
  // The picker's own `size` is absent for some providers.
  const byteCount = file.size;
  const bytes = byteCount <= ROSTER_LIMITS.maxByteCount ? await file.bytes() : null;
  async function readBytes(): Promise<Uint8Array> {
    if (!bytes) {
      throw new Error(`File is too large to read: byteCount=${byteCount}`);
    }
    return bytes;
  }
  return { name, byteCount, readBytes };
}

async function shareCsvFile(fileName: string, content: string): Promise<void> {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  // The file stays in the cache: on Android, the receiver can read it after `shareAsync` resolves.
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

async function clearSharedFiles(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}
