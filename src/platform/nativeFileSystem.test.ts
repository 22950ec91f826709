import {
  exists,
  mkdir,
  read,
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
  read: jest.fn(),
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

describe('reading text', () => {
  function mockFileContents(text) {
    const bytes = Buffer.from(text);
    stat.mockResolvedValue({ size: bytes.length });
    read.mockImplementation(async (path, length, position, encoding) =>
      bytes
        .subarray(position, position + length)
        .toString(encoding === 'ascii' ? 'latin1' : encoding),
    );
  }

  it.each([1, 2, 3, 4])(
    'keeps a four-byte character that starts %i bytes before the end of a chunk',
    async byteCount => {
      const text = `${'a'.repeat(256 * 1024 - byteCount)}😀é`;
      mockFileContents(text);

      expect(await nativeFileSystem.readText('/backup.json')).toBe(text);
    },
  );

  it('reports progress after each chunk', async () => {
    mockFileContents('a'.repeat(512 * 1024));
    const onProgress = jest.fn();

    await nativeFileSystem.readText('/backup.json', onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('reads only the requested prefix', async () => {
    mockFileContents('PK and the rest');

    expect(await nativeFileSystem.readTextPrefix('/backup.zip', 2)).toBe('PK');
  });
});
