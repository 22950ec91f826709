import {
  LocalizationContext,
  useRequiredContext,
} from '../context/appContexts';
import type { Localization } from '../i18n/localization';

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
