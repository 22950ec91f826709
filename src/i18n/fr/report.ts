import type { report as english } from '../en/report';
import type { Translation } from '../translation.type';
import { reportPdf } from './reportPdf';

export const report: Translation<typeof english> = {
  dayCount_one: '{{count}} jour',
  dayCount_other: '{{count}} jours',
  period: {
    title: 'Période',
    lastAppointment: 'Depuis le dernier rendez-vous',
    custom: 'Autres dates',
    from: 'Du',
    to: 'Au',
    recordedDays_one: 'saisies sur {{count}} jour',
    recordedDays_other: 'saisies sur {{count}} jours',
    noEntries: 'aucune saisie',
  },
  include: 'Inclure',
  sections: {
    nutrition: 'Nutrition',
    fluids: 'Boissons et pertes',
    qol: 'Qualité de vie',
    parameters: 'Mesures',
    outOfRange: 'Valeurs hors seuils',
    treatments: 'Soins',
    notes: 'Notes',
    photos: 'Photos',
  },
  photoLimit: 'Les {{limit}} plus récentes sont incluses',
  questions: 'Questions pour mon équipe',
  questionsHint: 'Facultatif. Elles figurent en première page.',
  createPdf: 'Créer le PDF',
  creating: 'Création de votre rapport…',
  created: 'Votre rapport est prêt',
  errors: {
    reversed: 'La date de fin précède la date de début',
    tooLong: 'Choisissez une période de 366 jours au plus',
    future: 'La date de fin est dans le futur',
    noSection: 'Activez au moins un type de saisie, par exemple Nutrition',
    createTitle: 'Le PDF n’a pas pu être créé',
    createMessage: 'Essayez une période plus courte.',
  },
  history: {
    title: 'Rapports précédents',
    createdAt: 'Créé le {{date}} à {{time}}',
    showAll: 'Afficher les {{total}} rapports',
  },
  detail: {
    title: 'Rapport PDF',
    included: 'Contenu',
    delete: 'Supprimer le rapport',
    privacyTitle: 'Ce fichier contient des données de santé',
    privacyMessage:
      'Il ne quitte ce téléphone que si vous le partagez ou l’enregistrez ailleurs.',
    deleteTitle: 'Supprimer ce rapport\u00a0?',
    deleteMessage: 'Seul le PDF est supprimé. Vos saisies sont conservées.',
    deleted: 'Rapport supprimé',
  },
  csv: {
    export: 'Export CSV',
    dailyTotals: 'Totaux par jour',
    allEntries: 'Toutes les saisies',
    descriptions: {
      dailyTotals: 'Une ligne par jour',
      allEntries: 'Une ligne par saisie, avec ses notes',
    },
    scopeTitle: 'Un fichier CSV s’ouvre dans un tableur',
    scopeMessage:
      'Il contient vos saisies de la période, sans les soins ni les photos. La rubrique Inclure ne concerne que le PDF.',
  },
  fileNames: {
    report: 'rapport',
    dailyTotals: 'totaux-par-jour',
    allEntries: 'saisies',
  },
  pdf: reportPdf,
};
