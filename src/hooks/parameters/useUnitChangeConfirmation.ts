import type { Parameter } from '../../domain/entities/parameter';
import {
  convertValue,
  findUnitConversion,
} from '../../domain/parameters/units';
import { formatParameterValue } from '../../i18n/text/parameterText';
import { useConfirmation } from '../useConfirmation';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

/** Resolves to true without a question when the unit is the same or there is no value. */
type ConfirmUnitChange = (
  storedParameter: Parameter,
  changedParameter: Parameter,
) => Promise<boolean>;

export function useUnitChangeConfirmation(): ConfirmUnitChange {
  const localization = useLocalization();
  const { t } = localization;
  const { listRecentValues } = useServices().parameters;
  const requestConfirmation = useConfirmation();

  return async (storedParameter, changedParameter) => {
    const { id, presetKey, unit } = changedParameter;
    const [latestValue] = await listRecentValues(id, 1);
    if (unit === storedParameter.unit || !latestValue) {
      return true;
    }
    const { value } = latestValue;
    const conversion = findUnitConversion(
      presetKey,
      storedParameter.unit,
      unit,
    );
    const newValue = conversion ? convertValue(value, conversion) : value;
    const kind = conversion ? 'convert' : 'relabel';
    return requestConfirmation({
      title: t(`parameters.unitChange.${kind}.title`),
      message: t(`parameters.unitChange.${kind}.message`, {
        before: formatParameterValue(value, storedParameter, localization),
        after: formatParameterValue(newValue, changedParameter, localization),
      }),
      confirmLabel: t(`parameters.unitChange.${kind}.confirm`),
      isDestructive: !conversion,
    });
  };
}
