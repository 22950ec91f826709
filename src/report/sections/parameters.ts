import type {
  Parameter,
  ParameterValue,
} from '../../domain/entities/parameter';
import {
  computeParameterStatistics,
  groupValuesByDate,
} from '../../domain/parameters/parameterStatistics';
import { getRangeFlag } from '../../domain/parameters/rangeFlag';
import type { ParameterSeries } from '../../domain/report/parameterSeries';
import type { LocalDate } from '../../domain/time/localDate';
import { getTimePart } from '../../domain/time/wallClock';
import { splitIntoChunks } from '../../helpers/array.helper';
import {
  formatParameterBounds,
  getAverageFractionDigits,
} from '../../i18n/text/parameterText';
import { createTrendChart } from '../charts/createTrendChart';
import { createParameterTrend, formatParameterLabel } from '../charts/trends';
import type { Section, Table } from '../layout/block.type';
import { type Cell, createTable } from '../layout/createTable';
import type { ReportContext } from '../reportContext';
import { createDateColumn, createFlaggedCell } from './commonColumns';

/** `values` has one item for each parameter of the table. */
type ValueRow = { date: LocalDate; values: (ParameterValue | undefined)[] };

const PARAMETERS_PER_TABLE = 5;

function createStatisticsTable(context: ReportContext): Table | null {
  const { t, format, formatValue, parameterSeries, widthPx } = context;
  const rows = parameterSeries.map(({ parameter, values }) => ({
    ...computeParameterStatistics(values)!,
    parameter,
    averageFractionDigits: getAverageFractionDigits(values),
    latest: values[values.length - 1]!.value,
  }));
  const createValueCell = (value: number, parameter: Parameter): Cell =>
    createFlaggedCell(formatValue(value), getRangeFlag(value, parameter));

  return createTable(
    rows,
    [
      {
        label: '',
        isText: true,
        getCell: row => formatParameterLabel(row.parameter, context),
      },
      {
        label: t('report.pdf.parameters.latest'),
        getCell: row => createValueCell(row.latest, row.parameter),
      },
      {
        label: t('report.pdf.parameters.lowest'),
        getCell: row => createValueCell(row.lowest, row.parameter),
      },
      {
        label: t('report.pdf.parameters.highest'),
        getCell: row => createValueCell(row.highest, row.parameter),
      },
      {
        label: t('report.pdf.parameters.average'),
        getCell: row => format.number(row.average, row.averageFractionDigits),
      },
      {
        label: t('report.pdf.averages.dayCount'),
        getCell: row => `${row.dayCount}`,
      },
      {
        label: t('report.pdf.parameters.range'),
        getCell: row => formatParameterBounds(row.parameter, context),
      },
    ],
    widthPx,
  );
}

/** A day has as many rows as its most measured parameter has values. */
function listValueRows(
  seriesList: ParameterSeries[],
  { period }: ReportContext,
): ValueRow[] {
  const groupedValues = seriesList.map(({ values }) =>
    groupValuesByDate(values),
  );
  return period.days.flatMap(({ date }) => {
    const dayValues = groupedValues.map(
      valuesByDate => valuesByDate.get(date) ?? [],
    );
    const rowCount = Math.max(...dayValues.map(values => values.length));
    return Array.from({ length: rowCount }, (_, index) => ({
      date,
      values: dayValues.map(values => values[index]),
    }));
  });
}

function createTimedValueCell(
  { value, at }: ParameterValue,
  parameter: Parameter,
  { format, formatValue }: ReportContext,
): Cell {
  const text = `${formatValue(value)} (${format.time(getTimePart(at))})`;
  return createFlaggedCell(text, getRangeFlag(value, parameter));
}

function createValuesSection(
  seriesList: ParameterSeries[],
  context: ReportContext,
): Section {
  const valueColumns = seriesList.map(({ parameter }, index) => ({
    label: formatParameterLabel(parameter, context),
    getCell: ({ values }: ValueRow) =>
      values[index]
        ? createTimedValueCell(values[index], parameter, context)
        : null,
  }));
  return {
    title: context.t('report.pdf.parameters.valuesTitle'),
    contents: [
      createTrendChart(
        seriesList.map(series => createParameterTrend(series, context)),
        context,
      ),
      createTable(
        listValueRows(seriesList, context),
        [createDateColumn(context), ...valueColumns],
        context.widthPx,
      ),
    ],
  };
}

export function createParameterSections(context: ReportContext): Section[] {
  return [
    {
      title: context.t('report.sections.parameters'),
      contents: [createStatisticsTable(context)],
    },
    ...splitIntoChunks(context.parameterSeries, PARAMETERS_PER_TABLE).map(
      seriesList => createValuesSection(seriesList, context),
    ),
  ];
}
