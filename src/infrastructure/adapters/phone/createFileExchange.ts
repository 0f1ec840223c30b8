import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange, PickedFile } from '../../../domain/interfaces/Device';

/** Android's document providers disagree on the MIME type of a `.csv` file. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function createFileExchange(): FileExchange {
  return { pickCsvFile, shareCsvFile };
}

async function pickCsvFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  // `asset.size` is absent for some providers, so the size comes from the cached copy.
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

async function shareCsvFile(fileName: string, content: string): Promise<void> {
  // The file stays in the cache: on Android, the receiver can read it after `shareAsync` resolves.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
