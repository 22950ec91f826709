import type { lock as english } from '../en/lock';
import type { Translation } from '../translation.type';

export const lock: Translation<typeof english> = {
  title: 'Verrouillage',
  lockedTitle: 'Steadyline est verrouillé',
  lockedMessage:
    'Utilisez votre visage, votre empreinte ou le code de votre téléphone.',
  unlock: 'Déverrouiller',
  unlockPrompt: 'Déverrouiller Steadyline',
  enablePrompt: 'Activer le verrouillage',
  disablePrompt: 'Désactiver le verrouillage',
  enabled: 'Verrouillage activé',
  disabled: 'Verrouillage désactivé',
  noPasscodeHint: 'Nécessite un code sur ce téléphone',
  noPasscodeMessage:
    'Ce téléphone n’a pas de code. Créez-en un dans ses réglages, puis activez le verrouillage.',
};
