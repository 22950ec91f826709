import type { Parameter } from '../../domain/entities/parameter';
import { findPresetUnit } from '../../domain/parameters/units';
import { findPresetKey } from '../../i18n/text/parameterText';

/**
 * Makes a parameter without `presetKey` the preset that it is named after, so that
 * per-kg figures and the fever message use it. In another unit, it stays custom.
 */
export function assignPresetKeys(parameters: Parameter[]): Parameter[] {
  const usedKeys = new Set(parameters.map(parameter => parameter.presetKey));
  return parameters.map(parameter => {
    const presetKey = parameter.presetKey ?? findPresetKey(parameter.name);
    const unit = presetKey && findPresetUnit(presetKey, parameter.unit);
    if (unit === null || usedKeys.has(presetKey)) {
      return parameter;
    }
    usedKeys.add(presetKey);
    return { ...parameter, presetKey, unit };
  });
}
