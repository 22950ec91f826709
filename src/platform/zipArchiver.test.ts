import { DeviceEventEmitter, NativeModules } from 'react-native';
import { zipArchiver } from './zipArchiver';

const nativeZip = {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeZip;

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
}

it('zips a directory at the fastest compression level', async () => {
  await zipArchiver.createArchive('/staging', '/backup.zip', jest.fn());

  expect(nativeZip.zipFolder).toHaveBeenCalledWith(
    '/staging',
    '/backup.zip',
    1,
  );
});

it('extracts every entry to the output directory', async () => {
  await zipArchiver.extractArchive('/backup.zip', '/staging', jest.fn());

  expect(nativeZip.unzip).toHaveBeenCalledWith(
    '/backup.zip',
    '/staging',
    'UTF-8',
    null,
  );
});

it('reports progress during an operation', async () => {
  const onProgress = jest.fn();
  nativeZip.zipFolder.mockImplementationOnce(async () => emitProgress(0.5));

  await zipArchiver.createArchive('/staging', '/backup.zip', onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('stops reporting progress after a failure', async () => {
  const onProgress = jest.fn();
  nativeZip.unzip.mockRejectedValueOnce(new Error('corrupt archive'));
  await expect(
    zipArchiver.extractArchive('/backup.zip', '/staging', onProgress),
  ).rejects.toThrow('corrupt archive');

  emitProgress(0.5);

  expect(onProgress).not.toHaveBeenCalled();
});

it('lists entries with their uncompressed size', async () => {
  nativeZip.listContents.mockResolvedValue([
    { path: 'backup.json', size: 900, compressedSize: 100, isDirectory: false },
  ]);

  expect(await zipArchiver.listEntries('/backup.zip')).toEqual([
    { path: 'backup.json', uncompressedBytes: 900, isDirectory: false },
  ]);
});
