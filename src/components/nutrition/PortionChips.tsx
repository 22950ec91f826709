import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

type Props = {
  prescribedMl: number | null;
  /** The next dose of a bolus prescription. */
  doseMl: number | null;
  givenMl: number | null;
  onSelect(volumeMl: number): void;
};

export function PortionChips({
  prescribedMl,
  doseMl,
  givenMl,
  onSelect,
}: Props): ReactElement {
  const { t } = useLocalization();

  function computePortion(fraction: number): number | null {
    return prescribedMl ? Math.round(prescribedMl * fraction) : null;
  }

  function renderChip(
    volumeMl: number | null,
    label: string,
    accessibilityLabel?: string,
  ): ReactElement {
    return (
      <Chip
        label={label}
        accessibilityLabel={accessibilityLabel}
        isDisabled={volumeMl === null}
        isSelected={volumeMl !== null && volumeMl === givenMl}
        onPress={() => volumeMl !== null && onSelect(volumeMl)}
      />
    );
  }

  return (
    <ChipRow role="radiogroup" aria-label={t('nutrition.form.portions.label')}>
      {doseMl !== null && renderChip(doseMl, t('nutrition.form.portions.dose'))}
      {renderChip(computePortion(1), t('nutrition.form.portions.all'))}
      {renderChip(
        computePortion(0.75),
        '¾',
        t('nutrition.form.portions.threeQuarters'),
      )}
      {renderChip(computePortion(0.5), '½', t('nutrition.form.portions.half'))}
      {renderChip(0, t('nutrition.skipped'))}
    </ChipRow>
  );
}
