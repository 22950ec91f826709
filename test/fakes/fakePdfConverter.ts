import type {
  FileSystem,
  PdfConverter,
  PdfRequest,
} from '../../src/types/files.type';
import { TEMPORARY_DIRECTORY } from './memoryFileSystem';

export type FakePdfConverter = PdfConverter & {
  requests: PdfRequest[];
  behavior: 'succeed' | 'fail' | 'hang' | 'writeEmptyFile';
};

export function createFakePdfConverter(
  fileSystem: FileSystem,
): FakePdfConverter {
  const fake: FakePdfConverter = {
    requests: [],
    behavior: 'succeed',
    async convertHtml(request) {
      fake.requests.push(request);
      if (fake.behavior === 'fail') {
        throw new Error('Simulated PDF conversion failure');
      }
      if (fake.behavior === 'hang') {
        return new Promise(() => {});
      }
      const path = `${TEMPORARY_DIRECTORY}/converted-${fake.requests.length}.pdf`;
      const contents =
        fake.behavior === 'succeed' ? `%PDF\n${request.html}` : '';
      await fileSystem.writeText(path, contents);
      return path;
    },
  };
  return fake;
}
