import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

export type TransferredFile = { name: string; buffer: Buffer };

/** Returns the file that `action` shares or saves. */
export async function captureDownload(
  page: Page,
  action: () => Promise<void>,
): Promise<TransferredFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

/** Answers the document or gallery picker that `action` opens. */
export async function chooseFile(
  page: Page,
  action: () => Promise<void>,
  file: TransferredFile,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    action(),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Returns the text of all pages, with each run of whitespace as one space. */
export async function extractPdfText({
  buffer,
}: TransferredFile): Promise<string> {
  const { text } = await extractText(new Uint8Array(buffer), {
    mergePages: true,
  });
  return text.replace(/\s+/g, ' ');
}
