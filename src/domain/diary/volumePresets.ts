import { clampNumber } from '../../helpers/number.helper';
import type { IntakeOutputKind } from '../entities/category';
import { MAX_VOLUME_ML } from '../entities/valueSchemas';
import type { VolumeScale } from './bodySize';

/** A nappy is weighed instead. */
export type VolumeKind = Exclude<IntakeOutputKind, 'nappy'>;

export const VOLUME_PRESETS_ML: Record<
  VolumeScale,
  Record<VolumeKind, number[]>
> = {
  small: {
    drink: [5, 10, 20, 50, 100],
    urine: [10, 25, 50, 100, 150],
    stool: [10, 25, 50, 100, 150],
    vomit: [10, 20, 30, 50, 100],
  },
  standard: {
    drink: [100, 150, 200, 250, 500],
    urine: [100, 200, 300, 400, 500],
    stool: [100, 200, 300, 400, 500],
    vomit: [50, 100, 200, 300, 500],
  },
};

export const VOLUME_STEPS_ML: Record<VolumeScale, number> = {
  small: 5,
  standard: 50,
};

/** Returns the next multiple of `stepMl`, at most `MAX_VOLUME_ML`. */
export function incrementVolume(volumeMl: number, stepMl: number): number {
  return Math.min((Math.floor(volumeMl / stepMl) + 1) * stepMl, MAX_VOLUME_ML);
}

/** Returns the previous multiple of `stepMl`, from 0 to `MAX_VOLUME_ML`. */
export function decrementVolume(volumeMl: number, stepMl: number): number {
  const previousMl = (Math.ceil(volumeMl / stepMl) - 1) * stepMl;
  return clampNumber(previousMl, 0, MAX_VOLUME_ML);
}
