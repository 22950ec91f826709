import { sumKnownNumbers, sumNumbers } from '../../helpers/array.helper';
import type { IntakeOutputKind } from '../entities/category';
import type { NappyContent } from '../entities/intakeOutput';

export type VolumeTotal = {
  entryCount: number;
  /** The number of entries that have a volume. */
  measuredCount: number;
  /** Null when no entry has a volume. */
  volumeMl: number | null;
};

/** The total of the entries that share a kind, a drink type and a nappy content. */
export type IntakeOutputSubtotal = VolumeTotal & {
  kind: IntakeOutputKind;
  drinkType: string | null;
  nappyContent: NappyContent | null;
};

export type IntakeOutputTotals = Record<IntakeOutputKind, VolumeTotal>;

export function sumVolumeTotals(totals: VolumeTotal[]): VolumeTotal {
  return {
    entryCount: sumNumbers(totals.map(total => total.entryCount)),
    measuredCount: sumNumbers(totals.map(total => total.measuredCount)),
    volumeMl: sumKnownNumbers(totals.map(total => total.volumeMl)),
  };
}

export function computeIntakeOutputTotals(
  subtotals: IntakeOutputSubtotal[],
): IntakeOutputTotals {
  const sumKind = (kind: IntakeOutputKind): VolumeTotal =>
    sumVolumeTotals(subtotals.filter(subtotal => subtotal.kind === kind));

  return {
    drink: sumKind('drink'),
    urine: sumKind('urine'),
    stool: sumKind('stool'),
    vomit: sumKind('vomit'),
    nappy: sumKind('nappy'),
  };
}
