import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile, SharedTextFile } from './SharedFile';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** The file outlives the call, because on Android the receiving app reads it afterwards. */
export async function shareTextFile({ text, fileName, mimeType }: SharedTextFile): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareFile({ uri: file.uri, fileName, mimeType });
}

/** Deletes the files that `shareTextFile` created. */
export async function deleteExportedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
