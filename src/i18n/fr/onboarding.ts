import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation.type';

export const onboarding: Translation<typeof english> = {
  tagline:
    'Votre journal de nutrition à domicile, prêt pour chaque consultation.',
  privacy: 'Sans compte. Tout reste sur ce téléphone.',
  getStarted: 'Commencer',
  restoreBackup: 'Restaurer une sauvegarde',
  artwork: {
    balance: 'Bilan hydrique · 24\u00a0h',
    in: 'Apports',
    out: 'Pertes',
    bag: 'Poche de ce soir',
    reminder: 'Rappel à {{time}}',
    report: 'Rapport pour l’équipe',
    reportStatus: 'Prêt à partager',
  },
  progress: 'Progression de la configuration',
  stepPosition: '{{stepNumber}} sur {{stepCount}}',
  steps: {
    name: {
      title: 'Pour qui est ce journal\u00a0?',
      message:
        'Un prénom ou un surnom suffit. Si vous aidez un proche, indiquez son nom.',
    },
    nutrition: {
      title: 'Quelle nutrition recevez-vous à domicile\u00a0?',
      message:
        'Choisissez l’une, l’autre ou les deux. Vous pourrez modifier ce choix dans les réglages.',
    },
    details: {
      title: 'Des précisions pour vos rapports\u00a0?',
      message: 'Tout est facultatif. Vous pourrez compléter plus tard.',
    },
    categories: {
      title: 'Que voulez-vous suivre\u00a0?',
      message: 'Chaque catégorie aura sa carte dans votre journal.',
    },
    parameters: {
      title: 'Prenez-vous ces mesures\u00a0?',
      message:
        'Choisissez celles que suit votre équipe. Vous pourrez en ajouter d’autres.',
    },
  },
  presetHints: {
    weight: 'Voir l’évolution entre deux consultations',
    temperature: 'Garder une trace de toute fièvre',
    bloodGlucose: 'Si votre équipe vous demande de la contrôler',
  },
  finish: 'Ouvrir mon journal',
  ready: 'Votre journal est prêt',
};
