import type { ExportFile, Sharing } from '../../src/types/files.type';
import { readExportFile } from '../../test/fakes/fakeSharing';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { applyFaults } from './faults';

const PDF_SIGNATURE = '%PDF';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openPrintDialog(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

async function isUnconvertedHtml(blob: Blob): Promise<boolean> {
  const signature = await blob.slice(0, PDF_SIGNATURE.length).text();
  return blob.type === 'application/pdf' && signature !== PDF_SIGNATURE;
}

export function createBrowserSharing(fileSystem: MemoryFileSystem): Sharing {
  async function exportFile(file: ExportFile): Promise<void> {
    await applyFaults('share');
    const { bytes, fileName } = await readExportFile(fileSystem, file);
    const blob = new Blob([bytes], { type: file.mimeType });
    if (await isUnconvertedHtml(blob)) {
      openPrintDialog(await blob.text());
    } else {
      downloadBlob(blob, fileName);
    }
  }

  return {
    shareFile: exportFile,
    async saveFile(file) {
      await exportFile(file);
      return 'saved';
    },
  };
}
