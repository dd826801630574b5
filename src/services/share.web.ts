import type { SharedFile, SharedTextFile } from './SharedFile';

const exportedObjectUrls: string[] = [];

export async function shareFile({ uri, fileName }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export async function shareTextFile({ text, fileName, mimeType }: SharedTextFile): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: mimeType }));
  exportedObjectUrls.push(uri);
  await shareFile({ uri, fileName, mimeType });
}

export async function deleteExportedFiles(): Promise<void> {
  exportedObjectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}
