import type { about as english } from '../en/about';
import type { Translation } from '../translation.type';

export const about: Translation<typeof english> = {
  version: 'Version {{version}}',
  disclaimerTitle: 'Un journal, pas un avis médical',
  disclaimerMessage:
    'Steadyline enregistre ce que vous saisissez et ne propose jamais de dose ni de diagnostic. Suivez les consignes de votre équipe soignante. En cas d’urgence, appelez-la ou appelez les secours.',
  privacyTitle: 'Ce qui reste sur ce téléphone',
  privacy: {
    diary: {
      title: 'Tout votre journal',
      message: 'Ni compte, ni serveur, ni traceur. Tout fonctionne hors ligne.',
    },
    photos: {
      title: 'Vos photos',
      message:
        'Elles sont gardées sans localisation et ne sont jamais ajoutées à votre galerie.',
    },
    exports: {
      title: 'Vous choisissez ce qui sort',
      message:
        'Un rapport, un export ou une sauvegarde ne va que là où vous l’enregistrez ou le partagez. Toute personne qui a ce fichier peut le lire.',
    },
  },
  licensesTitle: 'Licences libres',
  licenseText: 'Texte de la licence (en anglais)',
  componentCount: '{{componentCount}} composants',
};
