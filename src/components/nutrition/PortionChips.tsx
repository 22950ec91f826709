import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

type Props = {
  prescribedMl: number | null;
  /** The next dose of a bolus prescription. */
  doseMl: number | null;
  canSkip: boolean;
  givenMl: number | null;
  onSelect(volumeMl: number): void;
};

/** A null `volumeMl` disables the chip. */
type Portion = {
  volumeMl: number | null;
  label: string;
  accessibilityLabel?: string;
};

function scaleVolume(volumeMl: number | null, fraction: number): number | null {
  return volumeMl ? Math.round(volumeMl * fraction) : null;
}

export function PortionChips({
  prescribedMl,
  doseMl,
  canSkip,
  givenMl,
  onSelect,
}: Props): ReactElement {
  const { t } = useLocalization();
  const all = {
    volumeMl: scaleVolume(prescribedMl, 1),
    label: t('nutrition.form.portions.all'),
  };
  const skipped = {
    volumeMl: canSkip ? 0 : null,
    label: t('nutrition.skipped'),
  };
  const bagPortions: Portion[] = [
    all,
    {
      volumeMl: scaleVolume(prescribedMl, 0.75),
      label: '¾',
      accessibilityLabel: t('nutrition.form.portions.threeQuarters'),
    },
    {
      volumeMl: scaleVolume(prescribedMl, 0.5),
      label: '½',
      accessibilityLabel: t('nutrition.form.portions.half'),
    },
    skipped,
  ];
  const dosePortions: Portion[] = [
    { volumeMl: doseMl, label: t('nutrition.form.portions.dose') },
    {
      volumeMl: scaleVolume(doseMl, 0.5),
      label: t('nutrition.form.portions.halfDose'),
    },
    all,
    skipped,
  ];
  const portions = doseMl === null ? bagPortions : dosePortions;

  return (
    <ChipRow role="radiogroup" aria-label={t('nutrition.form.portions.label')}>
      {portions.map(({ volumeMl, ...labels }) => (
        <Chip
          key={labels.label}
          {...labels}
          isDisabled={volumeMl === null}
          isSelected={volumeMl !== null && volumeMl === givenMl}
          onPress={() => volumeMl !== null && onSelect(volumeMl)}
        />
      ))}
    </ChipRow>
  );
}
