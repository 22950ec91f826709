import type { PdfConverter, PdfRequest } from '../../src/types/files.type';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { PRINT_ENDPOINT } from '../server/printEndpoint.mts';
import { writeTemporaryFile } from './browserFileSystem';
import { applyFaults } from './faults';

/** Returns null when the server cannot be reached or cannot print. */
async function fetchPdf(request: PdfRequest): Promise<Blob | null> {
  if (!navigator.onLine) {
    return null;
  }
  try {
    const response = await fetch(PRINT_ENDPOINT, {
      method: 'POST',
      body: JSON.stringify(request),
    });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return await response.blob();
  } catch (error) {
    console.warn(`${PRINT_ENDPOINT} failed; using the print dialog.`, error);
    return null;
  }
}

/** Without the server, the file holds the HTML, which sharing sends to the print dialog. */
export function createBrowserPdfConverter(
  fileSystem: MemoryFileSystem,
): PdfConverter {
  return {
    async convertHtml(request) {
      await applyFaults('pdf');
      const contents = (await fetchPdf(request)) ?? new Blob([request.html]);
      return writeTemporaryFile(fileSystem, 'converted.pdf', contents);
    },
  };
}
