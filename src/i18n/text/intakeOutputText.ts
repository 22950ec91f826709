import {
  type IntakeOutput,
  isKnownDrinkType,
} from '../../domain/entities/intakeOutput';
import type { Localization } from '../localization';
import type { Translate } from '../translation.type';

type NamedFields = Pick<
  IntakeOutput,
  'kind' | 'drinkType' | 'bristol' | 'nappyContent'
>;

/** An unknown `drinkType` is free text from a backup, and is returned unescaped. */
export function formatDrinkName(
  drinkType: string | null,
  t: Translate,
): string {
  if (!drinkType) {
    return t('common.categoriesShort.drink');
  }
  return isKnownDrinkType(drinkType)
    ? t(`common.drinkTypes.${drinkType}`)
    : drinkType;
}

/** Returns `Tea`, `Urine`, `Stool · type 6` or `Wet nappy`. */
export function formatIntakeOutputName(
  { kind, drinkType, bristol, nappyContent }: NamedFields,
  t: Translate,
): string {
  if (kind === 'drink') {
    return formatDrinkName(drinkType, t);
  }
  if (kind === 'stool' && bristol !== null) {
    return t('diary.stoolOfType', { bristol });
  }
  if (kind === 'nappy' && nappyContent !== null) {
    return t(`diary.nappyNames.${nappyContent}`);
  }
  return t(`common.categoriesShort.${kind}`);
}

/** Returns `250 mL drink added` or `Stool added`. */
export function formatAddedMessage(
  { kind, volumeMl }: IntakeOutput,
  { t, format }: Localization,
): string {
  return volumeMl === null
    ? t(`diary.added.${kind}`)
    : t(`diary.addedWithVolume.${kind}`, { volume: format.volume(volumeMl) });
}
