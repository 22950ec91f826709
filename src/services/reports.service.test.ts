import { buildEvent, buildParameter, buildPhoto } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { writeFakeImage } from '../../test/fakes/fakeImage';
import { parseReport, REPORT_OPTIONS } from '../../test/report/buildReport';
import {
  buildFluidOn,
  buildInfusionOn,
  buildWeightOn,
} from '../../test/report/februaryRecords';

describe('createReport', () => {
  it.each([
    ['2026-01-01', '2027-01-02', 'tooLong'],
    ['2027-02-07', '2027-02-01', 'reversed'],
    ['2027-02-01', '2027-02-11', 'future'],
  ])('refuses %s to %s as %s', async (from, to, expectedError) => {
    const { services } = await createTestServices();

    await expect(
      services.reports.createReport({ ...REPORT_OPTIONS, range: { from, to } }),
    ).rejects.toThrow(expectedError);
  });

  it('accepts 366 days', async () => {
    const { services } = await createTestServices();
    const range = { from: '2026-01-01', to: '2027-01-01' };

    await services.reports.createReport({ ...REPORT_OPTIONS, range });

    expect(await services.reports.listReports()).toMatchObject([range]);
  });

  it('leaves no file when the record cannot be written', async () => {
    const { services, database, fileSystem } = await createTestServices();
    database.failStatements(/insert/);

    await expect(
      services.reports.createReport(REPORT_OPTIONS),
    ).rejects.toThrow();

    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  it('leaves no file when the diary is erased during the conversion', async () => {
    const { services, pdfConverter, fileSystem } = await createTestServices();
    const { convertHtml } = pdfConverter;
    pdfConverter.convertHtml = async request => {
      await services.erase.eraseAllData();
      return convertHtml(request);
    };

    await expect(services.reports.createReport(REPORT_OPTIONS)).rejects.toThrow(
      'replaced',
    );

    expect(fileSystem.listFilePaths()).toEqual([]);
  });
});

describe('a stored report', () => {
  it('can be exported after the data directory moves', async () => {
    const { services, fileSystem, restartServices } =
      await createTestServices();
    await services.reports.createReport(REPORT_OPTIONS);
    await fileSystem.moveDataDirectory('/moved');
    const { reports } = await restartServices();

    const [report] = await reports.listReports();
    const { path } = await reports.exportReport(report);

    expect(await fileSystem.readText(path)).toContain('No data recorded');
  });

  it('is deleted with its file and its shared copy', async () => {
    const { services, fileSystem } = await createTestServices();
    const report = await services.reports.createReport(REPORT_OPTIONS);
    await services.reports.exportReport(report);

    await services.reports.deleteReport(report);

    expect(fileSystem.listFilePaths()).toEqual([]);
  });
});

describe('findLastAppointmentDate', () => {
  it.each([
    ['2026-02-10T10:00', '2026-02-10'],
    ['2026-02-09T10:00', null],
  ])('for an appointment at %s returns %s', async (at, expectedDate) => {
    const { services } = await createTestServices({
      events: [buildEvent({ kind: 'appointment', at })],
    });

    expect(await services.reports.findLastAppointmentDate()).toBe(expectedDate);
  });
});

describe('getRangeOverview', () => {
  it('counts a day with several kinds of entry once', async () => {
    const { services } = await createTestServices({
      nutritionEntries: [buildInfusionOn(1, 2000)],
      intakeOutputs: [
        buildFluidOn(1, 'urine', 900),
        buildFluidOn(8, 'urine', 900),
      ],
      parameters: [buildParameter()],
      parameterValues: [buildWeightOn(2, 52)],
    });

    expect(
      await services.reports.getRangeOverview(REPORT_OPTIONS.range),
    ).toEqual({ recordedDayCount: 2, photoCount: 0 });
  });
});

describe('photo appendix', () => {
  const options = { ...REPORT_OPTIONS, sections: ['photos'] };

  /** Each file holds a 4032 × 3024 image. */
  async function createServicesWithPhotos(photoCount) {
    const photos = Array.from({ length: photoCount }, (_, index) =>
      buildPhoto({
        fileUri: `photos/${index}.jpg`,
        takenAt: `2027-02-02T10:${10 + index}:00+01:00`,
        caption: `Line site ${index}.`,
      }),
    );
    const fixture = await createTestServices({ photos });
    for (const { fileUri } of photos) {
      await writeFakeImage(
        fixture.fileSystem,
        fixture.services.storedFiles.getAbsolutePath(fileUri),
      );
    }
    return fixture;
  }

  function listEmbeddedImages(html) {
    return [...html.matchAll(/src="data:image\/jpeg;base64,(.*?)"/g)].map(
      match => JSON.parse(atob(match[1])),
    );
  }

  it('reads no photo by default', async () => {
    const { services, imageProcessor } = await createServicesWithPhotos(1);

    await services.reports.buildReportHtml(REPORT_OPTIONS);

    expect(imageProcessor.requests).toEqual([]);
  });

  it('embeds downscaled data URIs', async () => {
    const { services } = await createServicesWithPhotos(3);

    const html = await services.reports.buildReportHtml(options);

    expect(listEmbeddedImages(html)).toMatchObject(
      Array(3).fill({ width: 900, height: 675 }),
    );
  });

  it('contains no file URI or path', async () => {
    const { services } = await createServicesWithPhotos(3);

    expect(await services.reports.buildReportHtml(options)).not.toMatch(
      /file:|\.jpg/,
    );
  });

  it('prints the date and caption', async () => {
    const { services } = await createServicesWithPhotos(1);

    const { text } = parseReport(
      await services.reports.buildReportHtml(options),
    );

    expect(text).toContain('2 February 2027 · 10:10 Line site 0.');
  });

  it('keeps the 24 most recent photos and says so', async () => {
    const { services } = await createServicesWithPhotos(25);

    const { text } = parseReport(
      await services.reports.buildReportHtml(options),
    );

    expect(text).not.toContain('Line site 0.');
    expect(text).toContain(
      'The 24 most recent of the 25 photos in this period.',
    );
  });

  it('prints a notice in place of a missing file', async () => {
    const { services, fileSystem } = await createServicesWithPhotos(2);
    await fileSystem.deletePath(
      services.storedFiles.getAbsolutePath('photos/0.jpg'),
    );

    const { text } = parseReport(
      await services.reports.buildReportHtml(options),
    );

    expect(text).toContain(
      'This photo could not be read 2 February 2027 · 10:10',
    );
  });

  it('finds the photos after the data directory moves', async () => {
    const { fileSystem, restartServices } = await createServicesWithPhotos(1);
    await fileSystem.moveDataDirectory('/moved');
    const { reports } = await restartServices();

    expect(
      listEmbeddedImages(await reports.buildReportHtml(options)),
    ).toHaveLength(1);
  });
});
