import type { IntakeOutput } from '../../domain/entities/intakeOutput';
import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import { QOL_DIMENSIONS, type QolEntry } from '../../domain/entities/qolEntry';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import type { ParameterSeries } from '../../domain/report/parameterSeries';
import type { LocalDate } from '../../domain/time/localDate';
import type { Timestamp } from '../../domain/time/timestamp';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import type { Localization } from '../../i18n/localization';
import { formatParameterName } from '../../i18n/text/parameterText';
import { type CsvRow, formatCsv } from './formatCsv';

export type CsvRecords = {
  nutritionEntries: NutritionEntry[];
  intakeOutputs: IntakeOutput[];
  qolEntries: QolEntry[];
  parameterSeries: ParameterSeries[];
};

/** Spreadsheets may refer to columns by position, so add new ones at the end. */
const COLUMNS = [
  'date',
  'time',
  'type',
  'name',
  'volume_ml',
  'prescribed_ml',
  'kcal',
  'prescribed_kcal',
  'rate_ml_h',
  'bristol',
  'nappy_content',
  'nappy_weight_g',
  'nappy_dry_weight_g',
  'value',
  'unit',
  'flag',
  ...QOL_DIMENSIONS,
  'qol_score',
  'timestamp',
  'end_timestamp',
  'notes',
] as const;

type Row = CsvRow<(typeof COLUMNS)[number]> & {
  date: LocalDate;
  timestamp?: Timestamp | null;
};

function toNutritionRow(entry: NutritionEntry): Row {
  return {
    date: entry.date,
    time: entry.startAt && getTimePart(entry.startAt),
    timestamp: entry.startAt,
    type: entry.type,
    name: entry.product,
    volume_ml: entry.givenMl,
    prescribed_ml: entry.prescribedMl,
    kcal: entry.kcal,
    prescribed_kcal: entry.prescribedKcal,
    rate_ml_h: entry.rateMlH,
    end_timestamp: entry.endAt,
    notes: entry.notes,
  };
}

function toIntakeOutputRow(entry: IntakeOutput): Row {
  return {
    date: getDatePart(entry.at),
    time: getTimePart(entry.at),
    timestamp: entry.at,
    type: entry.kind,
    name: entry.drinkType,
    volume_ml: entry.volumeMl,
    bristol: entry.bristol,
    nappy_content: entry.nappyContent,
    nappy_weight_g: entry.nappyWeightG,
    nappy_dry_weight_g: entry.nappyDryWeightG,
    notes: entry.notes,
  };
}

function toQolRow({ id, score, ...cells }: QolEntry): Row {
  return { ...cells, type: 'qol', qol_score: score };
}

function toParameterRows(
  { parameter, values }: ParameterSeries,
  localization: Localization,
): Row[] {
  const name = formatParameterName(parameter, localization);
  return values.map(({ at, value }) => ({
    date: getDatePart(at),
    time: getTimePart(at),
    timestamp: at,
    type: 'parameter',
    name,
    value,
    unit: parameter.unit,
    flag: getRangeFlag(value, parameter),
  }));
}

/** Orders by date, then by instant. A row without a time is first in its day. */
function sortRows(rows: Row[]): Row[] {
  return rows
    .map(row => ({
      row,
      dateMs: Date.parse(row.date),
      instantMs: row.timestamp ? Date.parse(row.timestamp) : 0,
    }))
    .sort(
      (left, right) =>
        left.dateMs - right.dateMs || left.instantMs - right.instantMs,
    )
    .map(({ row }) => row);
}

export function formatEntriesCsv(
  records: CsvRecords,
  localization: Localization,
): string {
  const rows = sortRows([
    ...records.nutritionEntries.map(toNutritionRow),
    ...records.intakeOutputs.map(toIntakeOutputRow),
    ...records.qolEntries.map(toQolRow),
    ...records.parameterSeries.flatMap(series =>
      toParameterRows(series, localization),
    ),
  ]);
  return formatCsv(COLUMNS, rows);
}
