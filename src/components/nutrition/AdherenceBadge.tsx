import type { ReactElement } from 'react';
import type { ToneName } from '../../constants/theme';
import { isExcessVolume } from '../../domain/nutrition/excessVolume';
import { computeAdherencePercent } from '../../domain/summary/nutritionSummary';
import { useLocalization } from '../../hooks/useLocalization';
import { Badge } from '../Badge';

type Props = { givenMl: number; prescribedMl: number; tone: ToneName };

export function AdherenceBadge({
  givenMl,
  prescribedMl,
  tone,
}: Props): ReactElement | null {
  const { format } = useLocalization();
  const percent = computeAdherencePercent(givenMl, prescribedMl);
  if (percent === null) {
    return null;
  }
  const label = format.percent(percent);
  if (isExcessVolume(givenMl, prescribedMl)) {
    return <Badge label={label} tone="amber" icon="alert-outline" />;
  }
  return <Badge label={label} tone={givenMl === 0 ? 'neutral' : tone} />;
}
