import { assertValidRange, type CsvKind } from '../domain/report/reportOptions';
import type { DateRange } from '../domain/time/localDate';
import { formatExportBaseName } from '../i18n/text/reportText';
import { formatDailyTotalsCsv } from '../report/csv/dailyTotalsCsv';
import { type CsvRecords, formatEntriesCsv } from '../report/csv/entriesCsv';
import type { Connection } from '../storage/database';
import { listIntakeOutputs } from '../storage/repositories/intakeOutput.repository';
import { listNutritionEntries } from '../storage/repositories/nutritionEntry.repository';
import { listQolEntries } from '../storage/repositories/qolEntry.repository';
import { listParameterSeries } from '../storage/repositories/reportRecords.repository';
import type { ExportFile } from '../types/files.type';
import { prepareExportPath } from './exportPath';
import type { ServiceContext } from './serviceContext';
import type { SummaryService } from './summary.service';

export type CsvService = {
  exportCsv(kind: CsvKind, range: DateRange): Promise<ExportFile>;
};

async function loadCsvRecords(
  connection: Connection,
  range: DateRange,
): Promise<CsvRecords> {
  return {
    nutritionEntries: await listNutritionEntries(connection, range),
    intakeOutputs: await listIntakeOutputs(connection, range),
    qolEntries: await listQolEntries(connection, range),
    parameterSeries: await listParameterSeries(connection, range),
  };
}

export function createCsvService(
  { database, dependencies, preferences, getToday }: ServiceContext,
  summaries: SummaryService,
): CsvService {
  const { fileSystem } = dependencies;

  async function buildCsv(kind: CsvKind, range: DateRange): Promise<string> {
    if (kind === 'dailyTotals') {
      const { days } = await summaries.getPeriodSummary(range);
      return formatDailyTotalsCsv(days);
    }
    const records = await database.runQuery(connection =>
      loadCsvRecords(connection, range),
    );
    return formatEntriesCsv(records, preferences.getLocalization());
  }

  return {
    async exportCsv(kind, range) {
      assertValidRange(range, getToday());
      const baseName = formatExportBaseName(
        kind,
        range,
        preferences.getLocalization(),
      );
      const path = await prepareExportPath(fileSystem, `${baseName}.csv`);
      await fileSystem.writeText(path, await buildCsv(kind, range));
      return { path, mimeType: 'text/csv' };
    },
  };
}
