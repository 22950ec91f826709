import type {
  Parameter,
  ParameterPresetKey,
} from '../domain/entities/parameter';
import { getDefaultPresetUnit } from '../domain/parameters/defaultUnits';
import type { ServiceContext } from './serviceContext';

/** Returns a new record, in the unit of the phone's region, without storing it. */
export function createPresetParameter(
  presetKey: ParameterPresetKey,
  {
    dependencies,
    preferences,
  }: Pick<ServiceContext, 'dependencies' | 'preferences'>,
): Parameter {
  return {
    id: dependencies.generateId(),
    name: preferences.getLocalization().t(`parameters.presets.${presetKey}`),
    unit: getDefaultPresetUnit(presetKey, dependencies.getLocaleSettings()),
    low: null,
    high: null,
    archived: false,
    presetKey,
  };
}
