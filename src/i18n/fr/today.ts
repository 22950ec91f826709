import type { today as english } from '../en/today';
import type { Translation } from '../translation.type';

export const today: Translation<typeof english> = {
  previousDay: 'Jour précédent',
  nextDay: 'Jour suivant',
  chooseDay: 'Jour affiché',
  backToToday: 'Revenir à aujourd’hui',
  empty: {
    title: 'Aucune saisie pour l’instant',
    pastTitle: 'Aucune saisie ce jour-là',
    noVolumeTitle: 'Aucun volume noté',
    message: 'Notez ce qui entre et ce qui sort. Votre bilan s’affichera ici.',
  },
  balance: {
    title: 'Bilan hydrique · 24 h',
    partialTitle: 'Bilan hydrique · partiel',
    explain: '{{title}} : {{volume}}. Voir le calcul',
    trend: 'Évolution',
    in: 'Entrées',
    out: 'Sorties',
    notRecorded: 'non notées',
    perKg: 'Entrées {{intake}} · sorties {{output}}, pour {{weight}}',
    reasons: {
      runningInfusion: 'La poche en cours comptera une fois terminée.',
      dueNutrition: 'La nutrition prévue comptera une fois notée.',
      unrecordedNutrition: 'Une nutrition prévue n’a pas été notée.',
      noUrine: 'Les urines ne sont pas notées.',
      noUrineOrNappy: 'Ni urines ni couche pesée ne sont notées.',
    },
  },
  add: {
    drink: 'Noter une boisson',
    urine: 'Noter des urines',
    stool: 'Noter une selle',
    vomit: 'Noter une perte',
    nappy: 'Noter une couche',
    qol: 'Évaluer la journée',
  },
  quickAdd: 'Ajout rapide : {{entry}}',
  targets: {
    min: 'min {{volume}}',
    max: 'max {{volume}}',
    progress: 'Objectif de votre équipe',
    withoutRehydration: '{{volume}} hors solution de réhydratation',
    withNappies: '{{volume}} avec les couches',
    nappies: { urine: 'Mouillées et mixtes', stool: 'Selles seules' },
  },
  qolCaption: 'Qualité de vie · {{day}}',
  qolToday: 'aujourd’hui',
  entries: {
    title: 'Saisies',
    editHint: 'Ouvre la saisie pour la modifier ou la supprimer',
    skipped: 'Non passée',
    timeRange: 'de {{start}} à {{end}}',
  },
  chooser: {
    title: 'Que voulez-vous ajouter ?',
    forDate: 'Pour le {{date}}',
    measurement: 'Mesure',
    photo: 'Photo',
  },
};
