import { buildPhoto } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { readFakeImage, writeFakeImage } from '../../test/fakes/fakeImage';
import { buildPhotoOn, writePhotoFiles } from '../../test/photos/photoFixtures';

const SOURCE_PATH = '/temporary/source.jpg';
const DETAILS = {
  id: 'new',
  takenAt: '2027-02-10T14:30:00+01:00',
  caption: 'Line site',
};

async function createWithPhotos(photos) {
  const app = await createTestServices({ photos });
  await writePhotoFiles(app.fileSystem, photos);
  return app;
}

async function createWithSourceFile(size) {
  const app = await createTestServices();
  await writeFakeImage(app.fileSystem, SOURCE_PATH, size);
  return app;
}

describe('addPhoto', () => {
  it('stores the record with a relative path', async () => {
    const { services } = await createWithSourceFile();

    await services.photos.addPhoto(SOURCE_PATH, DETAILS);

    expect(await services.photos.findPhoto('new')).toEqual({
      id: 'new',
      fileUri: 'photos/id-1.jpg',
      takenAt: '2027-02-10T14:30:00+01:00',
      caption: 'Line site',
      width: 2048,
      height: 1536,
    });
  });

  it('stores a file of at most 2048 px without metadata', async () => {
    const { services, fileSystem } = await createWithSourceFile({
      width: 3024,
      height: 4032,
    });

    await services.photos.addPhoto(SOURCE_PATH, DETAILS);

    expect(await readFakeImage(fileSystem, '/data/photos/id-1.jpg')).toEqual({
      width: 1536,
      height: 2048,
      hasMetadata: false,
    });
  });

  it('leaves no temporary file', async () => {
    const { services, fileSystem } = await createWithSourceFile();

    await services.photos.addPhoto(SOURCE_PATH, DETAILS);

    expect(fileSystem.listFilePaths()).toEqual(['/data/photos/id-1.jpg']);
  });

  it('keeps only the source file when the insert fails', async () => {
    const { services, fileSystem, database } = await createWithSourceFile();
    database.failStatements(/insert/);

    await expect(
      services.photos.addPhoto(SOURCE_PATH, DETAILS),
    ).rejects.toThrow();

    expect(fileSystem.listFilePaths()).toEqual([SOURCE_PATH]);
  });

  it('keeps only the source file when the move fails', async () => {
    const { services, fileSystem } = await createWithSourceFile();
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(
      services.photos.addPhoto(SOURCE_PATH, DETAILS),
    ).rejects.toThrow('ENOSPC');

    expect(fileSystem.listFilePaths()).toEqual([SOURCE_PATH]);
  });

  it('succeeds when the source file cannot be deleted', async () => {
    const { services, fileSystem } = await createWithSourceFile();
    jest.spyOn(fileSystem, 'deletePath').mockRejectedValue(new Error('EBUSY'));

    await services.photos.addPhoto(SOURCE_PATH, DETAILS);

    expect(await services.photos.listLatestPhotos(10)).toHaveLength(1);
  });
});

describe('deletePhoto', () => {
  const photo = buildPhotoOn('2027-02-01');

  it('removes the record and its file', async () => {
    const { services, fileSystem } = await createWithPhotos([
      photo,
      buildPhotoOn('2027-02-02'),
    ]);

    await services.photos.deletePhoto(photo);

    expect(await services.photos.findPhoto(photo.id)).toBeNull();
    expect(fileSystem.listFilePaths()).toEqual(['/data/photos/2027-02-02.jpg']);
  });

  it('clears the image cache', async () => {
    const { services, photoRenderer } = await createWithPhotos([photo]);

    await services.photos.deletePhoto(photo);

    expect(photoRenderer.cacheClearCount).toBe(1);
  });

  it('keeps the file when the record cannot be deleted', async () => {
    const { services, fileSystem, database } = await createWithPhotos([photo]);
    database.failStatements(/delete/);

    await expect(services.photos.deletePhoto(photo)).rejects.toThrow();

    expect(fileSystem.listFilePaths()).toEqual(['/data/photos/2027-02-01.jpg']);
  });
});

describe('order', () => {
  const photos = [
    buildPhoto({ id: 'paris', takenAt: '2027-02-05T10:30:00+01:00' }),
    buildPhoto({ id: 'latest', takenAt: '2027-02-08T08:00:00+01:00' }),
    buildPhoto({ id: 'london', takenAt: '2027-02-05T10:00:00+00:00' }),
    buildPhoto({ id: 'tie-1', takenAt: '2027-01-20T09:00:00+01:00' }),
    buildPhoto({ id: 'tie-2', takenAt: '2027-01-20T09:00:00+01:00' }),
  ];

  it('lists the latest photos by instant, up to the limit', async () => {
    const { services } = await createTestServices({ photos });

    const latestPhotos = await services.photos.listLatestPhotos(3);

    expect(latestPhotos.map(({ id }) => id)).toEqual([
      'latest',
      'london',
      'paris',
    ]);
  });

  it('reads the latest photos through the date index', async () => {
    const { services, database } = await createTestServices({ photos });
    const statementListener = jest.fn();
    database.setStatementListener(statementListener);

    await services.photos.listLatestPhotos(3);

    const [sql, parameters] = statementListener.mock.lastCall;
    const plan = await database.executeSql(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    expect(plan.flat()).toContain(
      'SEARCH photos USING INDEX photos_date (date=?)',
    );
  });

  it.each([
    { id: 'latest', earlierId: 'london', laterId: null },
    { id: 'london', earlierId: 'paris', laterId: 'latest' },
    { id: 'tie-2', earlierId: 'tie-1', laterId: 'paris' },
    { id: 'tie-1', earlierId: null, laterId: 'tie-2' },
  ])(
    'finds $id between $earlierId and $laterId',
    async ({ id, ...expectedIds }) => {
      const { services } = await createTestServices({ photos });

      expect(await services.photos.findPhotoWithAdjacentIds(id)).toMatchObject(
        expectedIds,
      );
    },
  );
});
