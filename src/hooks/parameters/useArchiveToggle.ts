import type { Parameter } from '../../domain/entities/parameter';
import { formatParameterName } from '../../i18n/text/parameterText';
import { useAction } from '../useAction';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

/** Returns the function that archives an active parameter or restores an archived one. */
export function useArchiveToggle(parameter: Parameter): () => void {
  const localization = useLocalization();
  const { saveParameter } = useServices().parameters;

  return useAction(async () => {
    const archived = !parameter.archived;
    await saveParameter({ ...parameter, archived });
    return {
      message: localization.t(
        archived
          ? 'parameters.archive.archived'
          : 'parameters.archive.restored',
        { name: formatParameterName(parameter, localization) },
      ),
      undo: () => saveParameter(parameter),
    };
  }).run;
}
