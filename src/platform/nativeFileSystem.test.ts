import {
  exists,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { nativeFileSystem } from './nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/tmp',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockImplementation(async path => path !== '/missing');
  readDir.mockImplementation(async path => [{ path: `${path}/entry` }]);
});

it('excludes a new directory from iOS backups', async () => {
  await nativeFileSystem.createDirectory('/documents/data/photos');

  expect(mkdir).toHaveBeenCalledWith('/documents/data/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists no entries for a missing directory', async () => {
  expect(await nativeFileSystem.listDirectory('/missing')).toEqual([]);
});

it('returns the size of a file', async () => {
  stat.mockResolvedValue({ size: 2048 });

  expect(await nativeFileSystem.getFileSize('/report.pdf')).toBe(2048);
});

it('returns a null size for a missing file', async () => {
  expect(await nativeFileSystem.getFileSize('/missing')).toBeNull();
});

it('does not unlink a missing path', async () => {
  await nativeFileSystem.deletePath('/missing');

  expect(unlink).not.toHaveBeenCalled();
});

it('rejects when an existing path cannot be deleted', async () => {
  unlink.mockRejectedValue(new Error('EACCES'));

  await expect(nativeFileSystem.deletePath('/photo.jpg')).rejects.toThrow(
    'EACCES',
  );
});

it('empties the cache and temporary directories', async () => {
  await nativeFileSystem.clearTemporaryFiles();

  expect(unlink.mock.calls).toEqual([['/caches/entry'], ['/tmp/entry']]);
});

it('continues past a cache entry that cannot be deleted', async () => {
  unlink.mockRejectedValueOnce(new Error('EPERM'));

  await nativeFileSystem.clearTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith('/tmp/entry');
});
