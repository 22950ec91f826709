import { Mutex } from 'async-mutex';
import { getPageFormat, type PageFormat } from '../report/document/pageFormat';
import type { ExportFile } from '../types/files.type';
import { prepareExportPath } from './exportPath';
import type { ServiceContext } from './serviceContext';

export const PDF_MIME_TYPE = 'application/pdf';

/** Longer than the Android converter's own 30 s timeout. The iOS converter has none. */
const CONVERSION_TIMEOUT_MS = 45_000;

export type PdfService = {
  /** A4 or Letter, by the phone's region. Pass it to `renderDocument`. */
  getPageFormat(): PageFormat;
  /** Returns the path of a temporary, non-empty PDF that the caller moves. */
  convertHtml(html: string): Promise<string>;
  /** Converts `html` to a file that can be shared or saved as `fileName`. */
  exportHtml(html: string, fileName: string): Promise<ExportFile>;
};

function limitConversionTime(conversion: Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `PDF conversion timed out after ${CONVERSION_TIMEOUT_MS} ms`,
          ),
        ),
      CONVERSION_TIMEOUT_MS,
    );
    conversion.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createPdfService({ dependencies }: ServiceContext): PdfService {
  const { fileSystem, pdfConverter } = dependencies;
  // On iOS, a second conversion leaves the first one's promise unsettled.
  const mutex = new Mutex();

  function getRegionalPageFormat(): PageFormat {
    return getPageFormat(dependencies.getLocaleSettings().countryCode);
  }

  async function convertHtml(html: string): Promise<string> {
    const request = { html, ...getRegionalPageFormat() };
    const path = await mutex.runExclusive(() =>
      limitConversionTime(pdfConverter.convertHtml(request)),
    );
    if (!(await fileSystem.getFileSize(path))) {
      await fileSystem.deletePath(path);
      throw new Error('PDF conversion produced an empty file');
    }
    return path;
  }

  async function exportHtml(
    html: string,
    fileName: string,
  ): Promise<ExportFile> {
    const temporaryPath = await convertHtml(html);
    const path = await prepareExportPath(fileSystem, fileName);
    await fileSystem.moveFile(temporaryPath, path);
    return { path, mimeType: PDF_MIME_TYPE };
  }

  return { getPageFormat: getRegionalPageFormat, convertHtml, exportHtml };
}
