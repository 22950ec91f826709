import type { NutritionEntry } from '../../domain/entities/nutritionEntry';
import type { RangeFlag } from '../../domain/parameters/rangeFlag';
import type { ReportException } from '../../domain/report/reportExceptions';
import { joinDetails } from '../../helpers/text.helper';
import {
  formatParameterBounds,
  formatParameterName,
  formatParameterValue,
} from '../../i18n/text/parameterText';
import type { Cell } from '../layout/createTable';
import { truncateText } from '../layout/textMetrics';
import type { ReportContext } from '../reportContext';
import { createFlaggedCell } from './commonColumns';

export type Description = {
  /** Equal for exceptions of the same kind, which page one counts together. */
  groupLabel: string;
  finding: Cell;
  detail: string;
};

/** The whole note is in the notes section. */
const MAX_NOTE_LENGTH = 80;

function quoteFirstNote(
  entries: NutritionEntry[],
  { t, includesSection }: ReportContext,
): string | null {
  const notes = entries.find(entry => entry.notes)?.notes;
  return notes && includesSection('notes')
    ? t('report.pdf.quotation', { text: truncateText(notes, MAX_NOTE_LENGTH) })
    : null;
}

export function describeException(
  exception: ReportException,
  context: ReportContext,
): Description {
  const { t, format } = context;

  function describeValue(
    name: string,
    value: string,
    flag: RangeFlag,
    limit: string,
  ): Description {
    const flagName = t(`common.${flag}`);
    return {
      groupLabel: `${name} (${flagName.toLowerCase()})`,
      finding: createFlaggedCell(`${name} ${value}`, flag),
      detail: joinDetails([flagName, limit]),
    };
  }

  switch (exception.kind) {
    case 'parameter': {
      const { parameter, value, flag } = exception;
      return describeValue(
        formatParameterName(parameter, context),
        formatParameterValue(value, parameter, context),
        flag,
        t('report.pdf.exceptions.range', {
          bounds: formatParameterBounds(parameter, context) ?? '',
        }),
      );
    }
    case 'fever': {
      const { parameter, value } = exception;
      const name = formatParameterName(parameter, context);
      const text = `${name} ${formatParameterValue(value, parameter, context)}`;
      const label = t('report.pdf.exceptions.fever');
      return {
        groupLabel: label,
        finding: createFlaggedCell(text, 'high'),
        detail: label,
      };
    }
    case 'target': {
      const { target, countedMl, targetMl, flag, includesNappies } = exception;
      const name = t(`report.pdf.exceptions.targetNames.${target}`);
      return describeValue(
        includesNappies ? t('report.pdf.withNappies', { name }) : name,
        format.volume(countedMl),
        flag,
        joinDetails([
          t(`report.pdf.exceptions.targets.${target}`, {
            volume: format.volume(targetMl),
          }),
          exception.unmeasuredCount > 0 &&
            t('care.collection.unmeasured', {
              count: exception.unmeasuredCount,
            }),
        ]),
      );
    }
    case 'deviation': {
      const { type, summary, entries } = exception;
      const abbreviation = t(`report.pdf.abbreviations.${type}`);
      const text = t('report.pdf.exceptions.deviation', {
        type: abbreviation,
        percent: format.percent(summary.adherencePercent!),
      });
      const volumes = t('report.pdf.tiles.fraction', {
        part: format.number(summary.givenMl!),
        total: format.volume(summary.prescribedMl!),
      });
      return {
        groupLabel: t('report.pdf.exceptions.deviations', {
          type: abbreviation,
        }),
        finding: { text, style: 'strong' },
        detail: joinDetails([
          volumes,
          summary.hasLateStart && t('report.pdf.exceptions.lateStart'),
          quoteFirstNote(entries, context),
        ]),
      };
    }
    case 'skipped': {
      const { type, product } = exception.entry;
      const text = t(`report.pdf.exceptions.skipped.${type}`);
      return {
        groupLabel: text,
        finding: { text, style: 'strong' },
        detail: joinDetails([
          product,
          quoteFirstNote([exception.entry], context),
        ]),
      };
    }
    case 'notRecorded': {
      const { type, product, volumeMl } = exception.prescription;
      const text = t(`report.pdf.exceptions.notRecorded.${type}`);
      const schedule = t('report.pdf.exceptions.scheduled', {
        volume: format.volume(volumeMl),
      });
      return {
        groupLabel: text,
        finding: { text, style: 'strong' },
        detail: joinDetails([product, schedule]),
      };
    }
  }
}
