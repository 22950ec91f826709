import type { IntakeOutputKind } from '../entities/category';
import type { DrinkType, IntakeOutput } from '../entities/intakeOutput';
import {
  addDaysToDate,
  createRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import type { VolumeScale } from './bodySize';

const HISTORY_DAY_COUNT = 14;
const BUTTON_COUNT = 2;

/** The fields that a quick-add button records. */
export type EntryTemplate = Pick<
  IntakeOutput,
  'kind' | 'volumeMl' | 'drinkType' | 'nappyContent'
>;

function createTemplate(
  kind: IntakeOutputKind,
  volumeMl: number | null,
  drinkType: DrinkType | null = null,
): EntryTemplate {
  return { kind, volumeMl, drinkType, nappyContent: null };
}

const UNMEASURED_STOOL = createTemplate('stool', null);

const DEFAULT_TEMPLATES: Record<VolumeScale, EntryTemplate[]> = {
  small: [
    createTemplate('drink', 20, 'water'),
    createTemplate('drink', 50, 'milk'),
    createTemplate('urine', 50),
    createTemplate('urine', 100),
  ],
  standard: [
    createTemplate('drink', 250, 'water'),
    createTemplate('drink', 150, 'tea'),
    createTemplate('urine', 200),
    createTemplate('urine', 300),
  ],
};

export function getQuickAddHistoryRange(today: LocalDate): DateRange {
  return createRangeEndingOn(addDaysToDate(today, -1), HISTORY_DAY_COUNT);
}

function isRepeatable({ kind, volumeMl }: EntryTemplate): boolean {
  if (volumeMl === null) {
    return kind !== 'drink' && kind !== 'urine';
  }
  // A nappy's volume comes from the scale, so repeating it would invent a weight.
  return volumeMl > 0 && kind !== 'nappy';
}

/**
 * Returns the buttons of `kind`, smallest volume first. `usedTemplates` lists
 * the templates of every kind, most used first.
 */
export function selectQuickAddTemplates(
  kind: IntakeOutputKind,
  usedTemplates: EntryTemplate[],
  scale: VolumeScale,
): EntryTemplate[] {
  const candidates = usedTemplates.filter(
    template => template.kind === kind && isRepeatable(template),
  );
  if (kind === 'stool' && candidates.length === 0) {
    return [UNMEASURED_STOOL];
  }
  const unusedDefaults = DEFAULT_TEMPLATES[scale].filter(
    template =>
      template.kind === kind &&
      !candidates.some(
        ({ volumeMl, drinkType }) =>
          volumeMl === template.volumeMl && drinkType === template.drinkType,
      ),
  );
  return [...candidates, ...unusedDefaults]
    .slice(0, BUTTON_COUNT)
    .sort((left, right) => (left.volumeMl ?? 0) - (right.volumeMl ?? 0));
}
