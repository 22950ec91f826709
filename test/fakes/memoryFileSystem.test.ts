import { createMemoryArchiver } from './memoryArchiver';
import { createMemoryFileSystem } from './memoryFileSystem';

it('rejects a write without a parent directory', async () => {
  const fileSystem = createMemoryFileSystem();

  await expect(fileSystem.writeText('/data/photos/a.jpg', 'a')).rejects.toThrow(
    'ENOENT',
  );
});

it('rejects a move onto an existing file', async () => {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeText('/data/a.txt', 'a');
  await fileSystem.writeText('/data/b.txt', 'b');

  await expect(
    fileSystem.moveFile('/data/a.txt', '/data/b.txt'),
  ).rejects.toThrow('EEXIST');
});

it('moves files with the data directory', async () => {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeText('/data/a.txt', 'a');

  fileSystem.moveDataDirectory('/moved');

  expect(fileSystem.listFilePaths()).toEqual(['/moved/a.txt']);
});

it('restores appended text from a zip archive', async () => {
  const fileSystem = createMemoryFileSystem();
  const archiver = createMemoryArchiver(fileSystem);
  await fileSystem.createDirectory('/data/notes');
  await fileSystem.appendText('/data/notes/a.txt', 'thé ');
  await fileSystem.appendText('/data/notes/a.txt', 'vert');

  await archiver.createArchive('/data', '/cache/a.zip', () => {});
  await archiver.extractArchive('/cache/a.zip', '/cache/output', () => {});

  expect(await fileSystem.readText('/cache/output/notes/a.txt')).toBe(
    'thé vert',
  );
});
