import type { IntakeOutput } from '../entities/intakeOutput';
import { toDateTimeFields } from '../form/dateTimeFields';
import type { IntakeOutputFormValues } from './intakeOutputForm';

export function getNewEntryFormValues(
  fields: Pick<IntakeOutputFormValues, 'kind' | 'date' | 'time'>,
  defaultDryWeightG: number | null,
): IntakeOutputFormValues {
  return {
    ...fields,
    volumeMl: '',
    drinkType: 'water',
    bristol: null,
    nappyContent: null,
    nappyWeightG: '',
    nappyDryWeightG: String(defaultDryWeightG ?? ''),
    notes: '',
  };
}

export function getEntryFormValues(
  entry: IntakeOutput,
  defaultDryWeightG: number | null,
): IntakeOutputFormValues {
  const { kind, at, volumeMl, drinkType, bristol, nappyContent } = entry;
  const values = {
    ...getNewEntryFormValues(
      { kind, ...toDateTimeFields(at) },
      entry.nappyDryWeightG ?? defaultDryWeightG,
    ),
    volumeMl: String(volumeMl ?? ''),
    drinkType,
    bristol,
    nappyContent,
    notes: entry.notes ?? '',
  };
  if (kind !== 'nappy' || volumeMl === null) {
    return values;
  }
  // A nappy from a backup can have a volume without weights, and an edit must keep that volume.
  const dryWeightG = entry.nappyDryWeightG ?? 0;
  return {
    ...values,
    nappyWeightG: String(volumeMl + dryWeightG),
    nappyDryWeightG: String(dryWeightG),
  };
}
