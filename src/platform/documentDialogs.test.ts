import { writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(),
}));

const nativePicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  writeDocuments: jest.fn(),
};
NativeModules.RNDocumentPicker = nativePicker;
// The library reads its native module when it is loaded.
const { pickDocument, saveFile } = jest.requireActual('./documentDialogs');

const CANCELLATION_ERROR = { code: 'OPERATION_CANCELED' };

describe('pickDocument', () => {
  const document = {
    uri: 'content://documents/1',
    name: 'backup (1).zip',
    size: 900,
  };
  const failedCopy = { status: 'error', copyError: 'No data was copied' };

  beforeEach(() => {
    nativePicker.pick.mockResolvedValue([document]);
    nativePicker.keepLocalCopy.mockImplementation(
      async ({ files: [{ fileName }], destination }) => [
        {
          status: 'success',
          localUri: `file:///${destination}/${encodeURI(fileName)}`,
        },
      ],
    );
  });

  it('returns the decoded path of a copy in the cache', async () => {
    expect(await pickDocument()).toBe('/cachesDirectory/backup (1).zip');
  });

  it('replaces path separators in the document name', async () => {
    nativePicker.pick.mockResolvedValue([
      { ...document, name: '10/02/27.zip' },
    ]);

    expect(await pickDocument()).toBe('/cachesDirectory/10-02-27.zip');
  });

  it('returns null when the dialog is cancelled', async () => {
    nativePicker.pick.mockRejectedValue(CANCELLATION_ERROR);

    expect(await pickDocument()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    nativePicker.keepLocalCopy.mockResolvedValue([failedCopy]);

    await expect(pickDocument()).rejects.toThrow('No data was copied');
  });

  it('returns an empty file for an empty document', async () => {
    nativePicker.pick.mockResolvedValue([{ ...document, size: 0 }]);
    nativePicker.keepLocalCopy.mockResolvedValue([failedCopy]);

    expect(await pickDocument()).toBe('/caches/backup (1).zip');
    expect(writeFile).toHaveBeenCalledWith(
      '/caches/backup (1).zip',
      '',
      'utf8',
    );
  });
});

describe('saveFile', () => {
  const file = { path: '/caches/my report.pdf', mimeType: 'application/pdf' };

  beforeEach(() => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: null }]);
  });

  it('saves a copy under the base name of the file', async () => {
    await saveFile(file);

    expect(nativePicker.writeDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/my%20report.pdf'],
      fileName: 'my report.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  it('reports a completed save', async () => {
    expect(await saveFile(file)).toBe('saved');
  });

  it('reports a cancelled dialog', async () => {
    nativePicker.writeDocuments.mockRejectedValue(CANCELLATION_ERROR);

    expect(await saveFile(file)).toBe('cancelled');
  });

  it('rejects when the write throws', async () => {
    nativePicker.writeDocuments.mockRejectedValue(new Error('ENOSPC'));

    await expect(saveFile(file)).rejects.toThrow('ENOSPC');
  });

  it('rejects when the result holds an error', async () => {
    nativePicker.writeDocuments.mockResolvedValue([
      { error: 'No output stream' },
    ]);

    await expect(saveFile(file)).rejects.toThrow('No output stream');
  });
});
